import { buildTemplatePreview, DEFAULT_TEMPLATE } from '@doorsill/domain';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { AgreementCard } from '../../components/leases/AgreementCard';
import { useRuntime } from '../../contexts/runtimeContexts';
import type { ScreenProps } from '../../navigation/routes';

const PREVIEW_TERMS = buildTemplatePreview(DEFAULT_TEMPLATE);

export function DefaultTemplateScreen({ navigation }: ScreenProps<'DefaultTemplate'>) {
  const { random } = useRuntime().services;
  const footer = (
    <>
      <Button
        icon="copy-outline"
        label="Duplicate"
        onPress={() => navigation.replace('TemplateEditor', { templateId: random.createUuid() })}
      />
      <Text variant="caption" color="muted" className="text-center">
        This template is read-only. A copy is yours to edit.
      </Text>
    </>
  );
  return (
    <Screen title={DEFAULT_TEMPLATE.name} footer={footer}>
      <Banner
        tone="primary"
        icon="information-circle"
        title="A starting point, not legal advice"
        detail="Local law may require other terms or disclosures."
      />
      <AgreementCard terms={PREVIEW_TERMS} />
    </Screen>
  );
}
