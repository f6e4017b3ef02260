import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A value or a marker before the chevron, or below the title at large text. */
  value?: ReactNode;
  /** A control of its own, such as a `Toggle`. It replaces the chevron. */
  control?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a `ListGroup` or of a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  control,
  onPress,
  isSelected,
  isDestructive = false,
  isDisabled = false,
  hasChevron = Boolean(onPress) && !control && !isDestructive && isSelected === undefined,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'textPrimary';
  const isLargeText = useIsLargeText();
  const valueView =
    typeof value === 'string' ? <AppText variant="secondary">{value}</AppText> : value;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {isLargeText && <View style={styles.valueBelow}>{valueView}</View>}
      </View>
      {!isLargeText && valueView}
      {isSelected && <Icon name="check" size={20} />}
      {hasChevron && <Icon name="chevronRight" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  valueBelow: { flexDirection: 'row' },
});
