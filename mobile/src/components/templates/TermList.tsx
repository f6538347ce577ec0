import { formatCount } from '@doorsill/domain';
import { useFormState } from 'react-hook-form';

import type { TemplateForm } from '../../forms/templateForm';
import type { useTermList } from '../../hooks/useTermList';
import { SectionHeading } from '../common/SectionHeading';
import { Text } from '../common/Text';
import { FieldError } from '../forms/Field';
import { ReorderControls } from '../forms/ReorderControls';
import { CollapsedTermCard, ExpandedTermCard } from './TermCard';

interface TermListProps {
  form: TemplateForm;
  termList: ReturnType<typeof useTermList>;
}

export function TermList({ form, termList }: TermListProps) {
  const { terms, isFull, openTermId, setOpenTermId, moveTerm, deleteTerm } = termList;
  const listError = useFormState({ control: form.control, name: 'terms' }).errors.terms;
  return (
    <>
      <SectionHeading title="Terms">
        <Text color="muted">
          {formatCount(terms.length, 'term')}
          {isFull && ' (the limit)'}
        </Text>
      </SectionHeading>
      <FieldError error={(listError?.root ?? listError)?.message} />
      {terms.map(({ id }, index) =>
        id === openTermId ? (
          <ExpandedTermCard
            key={id}
            form={form}
            index={index}
            onToggle={() => setOpenTermId(undefined)}>
            <ReorderControls
              name="term"
              index={index}
              count={terms.length}
              onMove={moveTerm}
              onDelete={() => deleteTerm(index)}
            />
          </ExpandedTermCard>
        ) : (
          <CollapsedTermCard
            key={id}
            form={form}
            index={index}
            onToggle={() => setOpenTermId(id)}
          />
        )
      )}
    </>
  );
}
