import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { LabelNameForm } from '@/components/organisms/label-name-form';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';

interface CategoryOption {
  label: string;
  categoryName: string | null;
}

interface CategoryPickerProps {
  options: readonly CategoryOption[];
  initialIndex: number;
  onChoose(categoryName: string | null): void;
}

/** The content of the sheet in which the user picks a category or names a new one. */
export function CategoryPicker({
  options,
  initialIndex,
  onChoose,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isCreating, setIsCreating] = useState(false);
  const isInBackground = useAppSelector(selectLifecycleState) === 'background';
  // The iOS wheel does not follow the phone's text size by itself.
  const fontSize = 17 * Math.min(useWindowDimensions().fontScale, 1.5);
  const textStyle = { color: colors.textPrimary, fontFamily: FONTS.medium, fontSize };

  if (isCreating) {
    return (
      <LabelNameForm
        kind="category"
        title={t('labels.category.new')}
        submitLabel={t('common.done')}
        onSubmit={([name]) => onChoose(name)}
      />
    );
  }

  return (
    <>
      <SheetHeader title={t('editor.category')} />
      <View style={[styles.field, { backgroundColor: colors.background }]}>
        {/* Android opens the list in a window of its own, above the lock. Unmounting closes it. */}
        {!isInBackground && (
          <Picker
            accessibilityLabel={t('editor.categoryPicker')}
            selectedValue={selectedIndex}
            onValueChange={(_value, index) => setSelectedIndex(index)}
            dropdownIconColor={colors.textSecondary}
            itemStyle={textStyle}
            style={[styles.picker, textStyle, { backgroundColor: colors.background }]}
          >
            {options.map(({ label }, index) => (
              <Picker.Item key={index} label={label} value={index} />
            ))}
          </Picker>
        )}
      </View>
      <Button
        label={t('common.done')}
        onPress={() => onChoose(options[selectedIndex]?.categoryName ?? null)}
      />
      <Button
        label={t('labels.category.new')}
        icon="add"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  picker: { minHeight: 56 },
});
