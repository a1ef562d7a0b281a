import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MenuButton } from '@/components/ui/MenuButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/layout';
import type { Template } from '@/lib/domain/template/template';

import type { Edit } from '../applyEdit';

type OutlineRowProps = {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  operations: {
    move: (template: Template, offset: -1 | 1) => Template;
    duplicate: Edit['update'];
    remove: Edit['update'];
  };
  onOpen: () => void;
  onEdit: (edit: Edit) => void;
  onDragStart: () => void;
  children: ReactNode;
};

/** A section or a field in the editor: its summary, its menu and its drag handle. */
export function OutlineRow({
  name,
  isFirst,
  isLast,
  operations,
  onOpen,
  onEdit,
  onDragStart,
  children,
}: OutlineRowProps): ReactElement {
  const moveRow = (offset: -1 | 1): void =>
    onEdit({
      update: (template) => operations.move(template, offset),
      confirmLabel: 'Move anyway',
    });
  const deleteRow = (): void =>
    onEdit({
      update: operations.remove,
      confirmLabel: 'Delete anyway',
      undoMessage: `Deleted “${name}”`,
    });
  return (
    <View style={styles.row}>
      <Touchable style={layoutStyles.fill} onPress={onOpen}>
        {children}
      </Touchable>
      <MenuButton
        label={`${name} actions`}
        title={name}
        color="mutedText"
        items={[
          { label: 'Edit', icon: 'create-outline', onPress: onOpen },
          {
            label: 'Duplicate',
            icon: 'copy-outline',
            onPress: () => onEdit({ update: operations.duplicate }),
          },
          { label: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onPress: () => moveRow(-1) },
          { label: 'Move down', icon: 'arrow-down', isDisabled: isLast, onPress: () => moveRow(1) },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteRow },
        ]}
      />
      {/* Screen readers and keyboards use Move up and Move down instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle:${name}`}
        style={styles.handle}
        onPressIn={onDragStart}
      >
        <Icon name="reorder-three-outline" size={26} color="mutedText" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
});
