import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { normalizeSearchText } from '@/lib/searchText';
import { CURRENCIES, type Currency } from '@/types/currency.types';

interface CurrencySheetProps {
  currency: Currency;
  onSelect: (currency: Currency) => unknown;
  onClose: () => void;
}

export function CurrencySheet({ currency, onSelect, onClose }: CurrencySheetProps) {
  const { t } = useTranslation(['common', 'currencies']);
  const [query, setQuery] = useState('');
  const matches = CURRENCIES.map((code) => ({
    code,
    name: t(`currencies:${code}`),
    isSelected: code === currency,
  }))
    .filter(({ code, name }) =>
      normalizeSearchText(`${code} ${name}`).includes(normalizeSearchText(query)),
    )
    .sort(
      (first, second) =>
        Number(second.isSelected) - Number(first.isSelected) || (first.name < second.name ? -1 : 1),
    );
  return (
    <Sheet
      title={t('fields.currency')}
      isFullHeight
      header={<SearchField label={t('currencyPicker.search')} query={query} onChange={setQuery} />}
      onClose={onClose}
    >
      {matches.length === 0 ? (
        <AppText tone="muted" className="p-6 text-center">
          {t('currencyPicker.noResults')}
        </AppText>
      ) : (
        <ListGroup>
          {matches.map(({ code, name, isSelected }) => (
            <ListRow
              key={code}
              label={name}
              value={code}
              isSelected={isSelected}
              onPress={() => {
                onClose();
                onSelect(code);
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
