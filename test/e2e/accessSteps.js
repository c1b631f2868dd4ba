import { expectText, getButton, getField } from './fixtures.js';

export const APPLICANT = {
  name: 'Noor Haddad',
  email: 'noor@harborcooling.example',
  company: 'Harbor Cooling',
};

export const getDrawerItem = (page, title) =>
  getButton(page.getByRole('navigation'), title);

export const getRequestCard = (page, email = APPLICANT.email) =>
  page.getByTestId('request-card').filter({ hasText: email });

/** From Sign-in, submits Request access and returns to Sign-in. */
export async function submitAccessRequest(page, applicant = APPLICANT) {
  await getButton(page, 'Request access').click();
  await getField(page, 'Name').fill(applicant.name);
  await getField(page, 'Work e-mail').fill(applicant.email);
  await getField(page, 'Company').fill(applicant.company);
  await page.getByRole('radio', { name: 'Refrigeration' }).click();
  await getButton(page, 'Send request').click();
  await expectText(page, 'Request sent');
  await getButton(page, 'Back to sign-in').click();
}

export const readInvitationCode = page =>
  page.getByTestId('invitation-code').innerText();

/** In Admin – Requests, approves the request of `email`. Resolves the invitation code. */
export async function approveAccessRequest(page, email = APPLICANT.email) {
  await getButton(getRequestCard(page, email), 'Approve').click();
  return readInvitationCode(page);
}

/** From Sign-in, creates a passkey with an invitation code and waits for Jobs. Needs `addVirtualAuthenticator`. */
export async function signInWithInvitation(page, { email, code }) {
  await getField(page, 'Work e-mail').fill(email);
  await getButton(page, 'Continue').click();
  await getField(page, 'Invitation code').fill(code);
  await getButton(page, 'Create passkey').click();
  await page.getByRole('heading', { name: 'Jobs', exact: true }).waitFor();
}
