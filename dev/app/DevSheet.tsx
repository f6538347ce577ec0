import { PALETTES } from '@doorsill/domain';
import type { ReactNode } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

interface DevSheetContent<Choice extends string> {
  title: string;
  lines: string[];
  body?: ReactNode;
  choices: Choice[];
}

interface OpenSheet extends DevSheetContent<string> {
  onChoose: (choiceIndex: number) => void;
}

const useSheetStore = create<{ sheet: OpenSheet | null }>(() => ({ sheet: null }));

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'flex-end',
    paddingTop: 24,
    backgroundColor: PALETTES.light.backdrop,
  },
  panel: {
    flexShrink: 1,
    gap: 8,
    padding: 20,
    paddingBottom: 48,
    backgroundColor: PALETTES.light.surface,
  },
  title: { fontSize: 18, fontWeight: 'bold' },
  text: { color: PALETTES.light.foreground },
});

export function showDevSheet<Choice extends string>(content: DevSheetContent<Choice>) {
  return new Promise<Choice | undefined>((resolve) => {
    function onChoose(choiceIndex: number): void {
      useSheetStore.setState({ sheet: null });
      resolve(content.choices[choiceIndex]);
    }
    useSheetStore.setState({ sheet: { ...content, onChoose } });
  });
}

/** Stands in for a sheet of the operating system. It is unstyled, so it is not mistaken for the app. */
export function DevSheet() {
  const { sheet } = useSheetStore();
  if (!sheet) return null;
  return (
    <View role="dialog" aria-modal style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.panel}>
        <Text style={[styles.text, styles.title]}>{sheet.title}</Text>
        <Text style={styles.text}>{sheet.lines.join('\n')}</Text>
        {sheet.body}
        {sheet.choices.map((choice, index) => (
          <Button key={choice} title={choice} onPress={() => sheet.onChoose(index)} />
        ))}
      </View>
    </View>
  );
}
