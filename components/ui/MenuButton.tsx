import { useState, type ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';

import { RowCard } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type MenuButtonProps = {
  /** The accessible name of the button. */
  label: string;
  /** The heading of the menu. */
  title: string;
  /** A `false` entry is skipped. */
  items: (MenuItem | false)[];
  color?: ColorName;
};

/** A "more" button that opens its actions in a sheet, within reach of the thumb. */
export function MenuButton({ label, title, items, color }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowCard>
          {items
            .filter((item) => item !== false)
            .map((item) => (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                tone={item.isDestructive ? 'error' : 'accent'}
                isDisabled={item.isDisabled}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
        </RowCard>
      </Sheet>
    </>
  );
}
