import { View } from 'react-native';

import type { IconName } from '@/components/atoms/icon';
import { ListRow } from '@/components/molecules/list-row';
import { SheetHeader } from '@/components/molecules/sheet-header';

import { useOverlays } from './use-overlays';

interface MenuOption {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect(): unknown;
}

interface Menu {
  title: string;
  message?: string;
  /** False entries are left out, for options that do not always apply. */
  options: (MenuOption | false)[];
}

/** Returns a function that shows a short list of options in a sheet and runs the chosen one. */
export function useMenu(): (menu: Menu) => Promise<void> {
  const { openSheet } = useOverlays();

  return async ({ title, message, options }) => {
    const chosenOption = await openSheet<MenuOption>((close) => (
      <>
        <SheetHeader title={title} message={message} />
        <View>
          {options.map(
            (option) =>
              option && (
                <ListRow
                  key={option.label}
                  title={option.label}
                  subtitle={option.description}
                  icon={option.icon}
                  isSelected={option.isSelected}
                  isDestructive={option.isDestructive}
                  hasChevron={false}
                  onPress={() => close(option)}
                />
              ),
          )}
        </View>
      </>
    ));
    await chosenOption?.onSelect();
  };
}
