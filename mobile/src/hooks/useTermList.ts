import { LIMITS } from '@doorsill/domain';
import { useState } from 'react';
import { type FieldErrors, useFieldArray } from 'react-hook-form';

import { useRuntime } from '../contexts/runtimeContexts';
import type { TemplateForm, TemplateFormValues } from '../forms/templateForm';
import { useDialogs } from './useDialogs';

/** Edits the list of terms in `form`. At most one term is open. */
export function useTermList(form: TemplateForm, initialOpenTermId: string | undefined) {
  const { random } = useRuntime().services;
  const { askConfirmation } = useDialogs();
  const [openTermId, setOpenTermId] = useState(initialOpenTermId);
  // keyName keeps react-hook-form from replacing each term's own id.
  const {
    fields: terms,
    append,
    move,
    remove,
  } = useFieldArray({
    control: form.control,
    name: 'terms',
    keyName: 'fieldKey',
  });

  function addTerm(): void {
    const id = random.createUuid();
    append({ id, title: '', body: '' });
    setOpenTermId(id);
  }

  async function deleteTerm(index: number): Promise<void> {
    const { title, body } = form.getValues(`terms.${index}`);
    const isConfirmed =
      body.trim() === '' ||
      (await askConfirmation({
        title: 'Delete this term?',
        message: `“${title || 'Untitled term'}” is removed from this template.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  function openFirstInvalidTerm(errors: FieldErrors<TemplateFormValues>): void {
    const invalidTerm = terms.find((_, index) => errors.terms?.[index]);
    if (invalidTerm && !errors.name) setOpenTermId(invalidTerm.id);
  }

  return {
    terms,
    isFull: terms.length >= LIMITS.termCount,
    openTermId,
    setOpenTermId,
    addTerm,
    moveTerm: move,
    deleteTerm,
    openFirstInvalidTerm,
  };
}
