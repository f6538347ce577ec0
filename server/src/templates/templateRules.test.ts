import { afterAll, expect, it } from 'vitest';

import {
  createFinalisedLease,
  createLease,
  createTemplate,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);

it('refuses to delete a template that a draft uses', async () => {
  const user = await createTestUser(server);
  const template = await createTemplate(user);
  await createLease(user, { templateId: template.id });

  const response = await user.api.delete(`/templates/${template.id}`).expect(409);

  expect(response.body.code).toBe('record_in_use');
});

it('keeps a finalised lease editable after its template is deleted', async () => {
  const user = await createTestUser(server);
  const template = await createTemplate(user);
  const lease = await createFinalisedLease(user, { templateId: template.id });
  await user.api.delete(`/templates/${template.id}`).expect(204);

  const response = await updateRecord(user, 'leases', lease, { reminderDays: 60 });

  expect(response.body).toMatchObject({ templateId: template.id, reminderDays: 60 });
});
