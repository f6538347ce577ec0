import { eq, sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { signInCodes } from '../db/schema';
import { countStatuses, runInParallel } from '../testing/concurrency';
import { getSyncPage } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createApiClient, createTestEmail, createTestUser } from '../testing/testUser';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => server.inbox.setAvailable(true));

const postCode = (email) => supertest(server.url).post('/auth/code').send({ email });
const postVerify = (body) => supertest(server.url).post('/auth/verify').send(body);

async function requestCode(email = createTestEmail()) {
  await postCode(email).expect(204);
  return { email, code: server.inbox.getSignInCode(email) };
}

function postWrongCode({ email, code }) {
  return postVerify({ email, code: code === '000000' ? '000001' : '000000' });
}

function backdateCode({ email }, interval) {
  return server.database
    .update(signInCodes)
    .set({ expiresAt: sql`expires_at - ${interval}::interval` })
    .where(eq(signInCodes.email, email));
}

describe('POST /auth/code', () => {
  it('mails one code in the subject, the text and the HTML', async () => {
    const { email, code } = await requestCode();

    const hasCode = expect.stringContaining(code);
    expect(server.inbox.listMails(email)).toEqual([
      { to: email, subject: hasCode, text: hasCode, html: hasCode },
    ]);
  });

  it('stores a hash of the code', async () => {
    const { email } = await requestCode();

    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('invalidates the earlier code', async () => {
    const earlier = await requestCode();

    await requestCode(earlier.email);

    expect((await postVerify(earlier)).status).toBe(401);
  });

  it('returns a field error for an address that the SMTP server rejects', async () => {
    const email = createTestEmail();
    server.inbox.rejectedRecipients.add(email);

    const response = await postCode(email).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('email');
  });

  it('returns 503 while SMTP is down', async () => {
    server.inbox.setAvailable(false);

    const response = await postCode(createTestEmail()).expect(503);

    expect(response.body.code).toBe('mail_unavailable');
  });

  it('does not count requests during an SMTP outage against the limit of an email', async () => {
    const email = createTestEmail();
    server.inbox.setAvailable(false);
    await runInParallel(5, () => postCode(email).expect(503));
    server.inbox.setAvailable(true);

    expect((await postCode(email)).status).toBe(204);
  });

  it('keeps the earlier code valid when a resend fails', async () => {
    const earlier = await requestCode();
    server.inbox.setAvailable(false);

    await postCode(earlier.email).expect(503);

    expect((await postVerify(earlier)).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with one credit', async () => {
    const { email, code } = await requestCode();

    const response = await postVerify({ email, code }).expect(200);

    expect(response.body.user).toMatchObject({ email, notifyEmail: email, credits: 1 });
  });

  it('returns a token that authenticates the user', async () => {
    const { token, user } = (await postVerify(await requestCode())).body;

    const response = await createApiClient(server.url, token).get('/me');

    expect(response.body).toEqual(user);
  });

  it('accepts a pasted code that contains spaces', async () => {
    const { email, code } = await requestCode();

    const response = await postVerify({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });

    expect(response.status).toBe(200);
  });

  it('returns 401 invalid_code for a wrong code', async () => {
    const response = await postWrongCode(await requestCode()).expect(401);

    expect(response.body.code).toBe('invalid_code');
  });

  it('rejects the code of another email', async () => {
    const { code } = await requestCode();

    expect((await postVerify({ email: createTestEmail(), code })).status).toBe(401);
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes 1 second', 401],
  ])('answers a code that is %s old with %i', async (age, expectedStatus) => {
    const credentials = await requestCode();
    await backdateCode(credentials, age);

    expect((await postVerify(credentials)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'answers the correct code after %i parallel wrong attempts with %i',
    async (attemptCount, expectedStatus) => {
      const credentials = await requestCode();
      await runInParallel(attemptCount, () => postWrongCode(credentials));

      expect((await postVerify(credentials)).status).toBe(expectedStatus);
    }
  );

  it('gives a new code new attempts', async () => {
    const earlier = await requestCode();
    await runInParallel(5, () => postWrongCode(earlier));

    expect((await postVerify(await requestCode(earlier.email))).status).toBe(200);
  });

  it('accepts a code once among 20 parallel requests', async () => {
    const credentials = await requestCode();

    const responses = await runInParallel(20, () => postVerify(credentials));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 19 });
  });

  it('treats an email in another letter case as the same account', async () => {
    const user = await createTestUser(server);
    const email = ` ${user.email.toUpperCase()} `;
    await postCode(email).expect(204);

    const response = await postVerify({ email, code: server.inbox.getSignInCode(user.email) });

    expect(response.body.user).toMatchObject({ id: user.id, credits: 1 });
  });
});

describe('parallel first sign-ins', () => {
  it('create one account', async () => {
    const email = createTestEmail();

    const users = await runInParallel(20, () => createTestUser(server, email));

    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  });

  it('grant one free credit', async () => {
    const email = createTestEmail();

    const [user] = await runInParallel(20, () => createTestUser(server, email));

    expect((await getSyncPage(user)).creditTxns).toMatchObject([{ reason: 'free', delta: 1 }]);
  });
});
