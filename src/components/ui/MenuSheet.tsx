import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress: () => unknown };

interface MenuSheetProps {
  title: string;
  /** Actions, or with `isSelected`, the options of a single choice. */
  items: readonly MenuItem[];
  onClose: () => void;
}

/** Closes, then runs the item that was tapped. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
