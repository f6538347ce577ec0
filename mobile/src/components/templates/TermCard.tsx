import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { TemplateForm } from '../../forms/templateForm';
import { CARD_CLASSES } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FieldError } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import { NEXT_FIELD_PROPS } from '../forms/TextField';
import { useScrollIntoViewRef } from '../layout/ScrollArea';
import { TermBodyField } from './TermBodyField';

interface TermCardProps {
  form: TemplateForm;
  index: number;
  onToggle: () => void;
}

export function CollapsedTermCard({ form, index, onToggle }: TermCardProps) {
  const { control } = form;
  const { title, body } = useWatch({ control, name: `terms.${index}` });
  const errors = useFormState({ control, name: `terms.${index}` }).errors.terms?.[index];
  const heading = `${index + 1}. ${title || 'Untitled term'}`;
  return (
    <Touchable
      aria-label={heading}
      aria-expanded={false}
      onPress={onToggle}
      className={clsx(CARD_CLASSES, 'flex-row items-center gap-3 px-4 py-3')}>
      <View className="flex-1">
        <Text weight="semibold">{heading}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {body}
        </Text>
        <FieldError error={(errors?.title ?? errors?.body)?.message} />
      </View>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

/** `children` are the controls in the card's heading. */
export function ExpandedTermCard({
  form,
  index,
  onToggle,
  children,
}: PropsWithChildren<TermCardProps>) {
  const cardRef = useScrollIntoViewRef(index);
  return (
    <View ref={cardRef} className={clsx(CARD_CLASSES, 'gap-3 px-4 pb-4 pt-1')}>
      <View className="-mb-2 flex-row">
        <Touchable
          aria-expanded
          onPress={onToggle}
          className="flex-1 flex-row items-center gap-1.5">
          <Text weight="semibold">Term {index + 1}</Text>
          <Icon name="chevron-up" size={16} />
        </Touchable>
        {children}
      </View>
      <FormTextField
        control={form.control}
        name={`terms.${index}.title`}
        label="Title"
        {...NEXT_FIELD_PROPS}
      />
      <TermBodyField form={form} index={index} />
    </View>
  );
}
