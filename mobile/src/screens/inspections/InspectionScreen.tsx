import { InspectionEditor } from '../../components/inspections/InspectionEditor';
import { InspectionReport } from '../../components/inspections/InspectionReport';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

/** Shows the editor of a draft, and the report of a completed or previewed inspection. */
export function InspectionScreen({ route }: ScreenProps<'Inspection' | 'ReportPreview'>) {
  const inspection = useRecord('inspections', route.params.inspectionId);
  if (!inspection) return <DeletedRecordScreen recordName="inspection" />;
  const showsReport = inspection.status === 'completed' || route.name === 'ReportPreview';
  return showsReport ? (
    <InspectionReport inspection={inspection} />
  ) : (
    <InspectionEditor inspection={inspection} />
  );
}
