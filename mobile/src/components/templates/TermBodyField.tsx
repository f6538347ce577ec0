import {
  formatList,
  LIMITS,
  listUnknownPlaceholders,
  PLACEHOLDER_LABELS,
  PLACEHOLDER_NAMES,
} from '@doorsill/domain';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { TemplateForm } from '../../forms/templateForm';
import { useDialogs } from '../../hooks/useDialogs';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { FormTextField } from '../forms/FormTextField';

const PLACEHOLDER_CHOICES = PLACEHOLDER_NAMES.map((name) => ({
  value: `{${name}}`,
  title: PLACEHOLDER_LABELS[name],
  subtitle: `{${name}}`,
}));

const countFormat = new Intl.NumberFormat('en-US');

interface Selection {
  start: number;
  end: number;
}

export function TermBodyField({ form, index }: { form: TemplateForm; index: number }) {
  const name = `terms.${index}.body` as const;
  const { askChoice } = useDialogs();
  const body = useWatch({ control: form.control, name });
  const unknownPlaceholders = listUnknownPlaceholders([body]);
  const userSelection = useRef<Selection>(null);
  // The selection is controlled only from an insertion until the next selection event, because a
  // permanently controlled selection makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  async function insertPlaceholder(): Promise<void> {
    const { start, end } = userSelection.current ?? { start: body.length, end: body.length };
    const placeholder = await askChoice({
      title: 'Insert placeholder',
      choices: PLACEHOLDER_CHOICES,
    });
    if (!placeholder) return;
    const newBody = body.slice(0, start) + placeholder + body.slice(end);
    const cursor = start + placeholder.length;
    form.setValue(name, newBody, { shouldDirty: true, shouldValidate: true });
    userSelection.current = { start: cursor, end: cursor };
    setRequestedSelection(userSelection.current);
    form.setFocus(name);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name={name}
        label="Text"
        multiline
        scrollEnabled={false}
        style={{ minHeight: 160 }}
        selection={requestedSelection}
        onSelectionChange={({ nativeEvent }) => {
          userSelection.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
      />
      {unknownPlaceholders.length > 0 && (
        <Banner
          tone="warning"
          title={`Unknown placeholder ${formatList(unknownPlaceholders)}`}
          detail="It prints as it is written."
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          icon="add"
          label="Insert placeholder"
          variant="secondary"
          isCompact
          onPress={insertPlaceholder}
        />
        <Text variant="caption" color={body.length > LIMITS.termBodyLength ? 'danger' : 'muted'}>
          {countFormat.format(body.length)} / {countFormat.format(LIMITS.termBodyLength)}
        </Text>
      </View>
    </>
  );
}
