import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { isChoice, type DevSession } from '../dev-session';
import { PanelButton } from './panel-button';
import { PANEL_COLORS } from './panel-colors';

/** A stand-in can change its own switch, as the generator does when a download ends. */
const VALUE_POLL_INTERVAL_MS = 500;

interface DevPanelProps {
  session: DevSession;
}

function readValues(session: DevSession): Record<string, string> {
  const choices = session.controlGroups.flatMap((group) => group.controls).filter(isChoice);
  return Object.fromEntries(choices.map((choice) => [choice.label, choice.getValue()]));
}

export function DevPanel({ session }: DevPanelProps): ReactElement {
  const [values, setValues] = useState(() => readValues(session));
  const [status, setStatus] = useState({
    text: 'Switches are kept after a reload.',
    isError: false,
  });

  useEffect(() => {
    const timer = setInterval(() => setValues(readValues(session)), VALUE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  function selectOption(label: string, option: string): void {
    void session.setChoice(label, option);
    setValues(readValues(session));
  }

  function runAction(label: string): void {
    setStatus({ text: `${label}: running…`, isError: false });
    session.runAction(label).then(
      () => setStatus({ text: `${label}: done`, isError: false }),
      (error) => setStatus({ text: `${label}: ${String(error)}`, isError: true }),
    );
  }

  return (
    <View style={styles.root}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          Dev panel
        </Text>
        <Text role="status" style={[styles.caption, status.isError && styles.error]}>
          {status.text}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {session.controlGroups.map(({ title, controls }) => (
          <View key={title} style={styles.group}>
            <Text role="heading" style={styles.groupTitle}>
              {title}
            </Text>
            {controls.filter(isChoice).map(({ label, options }) => (
              <View key={label} role="radiogroup" aria-label={label} style={styles.choice}>
                <Text style={styles.caption}>{label}</Text>
                <View style={styles.row}>
                  {options.map((option) => (
                    <PanelButton
                      key={option}
                      label={option}
                      isSelected={values[label] === option}
                      onPress={() => selectOption(label, option)}
                    />
                  ))}
                </View>
              </View>
            ))}
            <View style={styles.row}>
              {controls
                .filter((control) => !isChoice(control))
                .map(({ label }) => (
                  <PanelButton key={label} label={label} onPress={() => runAction(label)} />
                ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  header: { gap: 4, padding: 16 },
  title: { color: PANEL_COLORS.text, fontSize: 18, fontWeight: '700' },
  caption: { color: PANEL_COLORS.secondaryText, fontSize: 13 },
  error: { color: PANEL_COLORS.error },
  groups: { gap: 24, padding: 16, paddingTop: 4 },
  group: { gap: 10 },
  groupTitle: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: '600' },
  choice: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
