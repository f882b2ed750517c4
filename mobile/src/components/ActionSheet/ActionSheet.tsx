import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconGlyph } from '../Icon';
import { ListRow } from '../ListRow';
import { ModalSheet, runAfterSheetCloses } from '../ModalSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            description={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            trailing={null}
            onPress={() => {
              onClose();
              runAfterSheetCloses(onPress);
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
