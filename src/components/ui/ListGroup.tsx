import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Panel } from './Panel';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      tone="muted"
      className="font-title uppercase tracking-[0.8px]"
    >
      {title}
    </AppText>
  );
}

interface ListGroupProps {
  title?: string;
  /** Shown below the rows. */
  note?: string;
  children: ReactNode;
}

/** Rows in one panel, with dividers between them. */
export function ListGroup({ title, note, children }: ListGroupProps) {
  return (
    <View className="gap-2.5">
      {title !== undefined && <SectionTitle title={title} />}
      <Panel>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, rowIndex) => (
            <View
              key={row.key}
              className={rowIndex > 0 ? 'border-t border-border' : 'border-border'}
            >
              {row}
            </View>
          ))}
      </Panel>
      {note !== undefined && (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}
