import { act, fireEvent, screen } from 'expo-router/testing-library';

import { saveSettings } from '../../../services/storage/settingsStorage';
import { buildAccount } from '../../builders/account';
import { advanceTime, renderApp } from '../support/renderApp';
import { installAccountRoutes } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

function buildFailure(status: number, code: string) {
  return () => ({ status, body: { error: { code, message: '' } } });
}

async function openSignIn(account = buildAccount()) {
  const api = installStubApi();
  const server = installAccountRoutes(api, account);
  await renderApp('/settings', { api });
  fireEvent.press(screen.getByText('Sign in for warning notifications'));
  return { api, server };
}

async function submitEmail(email = 'marie@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByText('Send a code'));
  await advanceTime(1);
}

async function pasteCode() {
  fireEvent.changeText(screen.getByTestId('otp_input_0'), '407123');
  await advanceTime(1);
}

it('explains an invalid address', async () => {
  await openSignIn();

  await submitEmail('marie@example');

  expect(screen.getByText('Enter an email address like you@example.com.')).toBeVisible();
});

it('says when the mail could not be sent', async () => {
  const { api } = await openSignIn();
  api.setHandler('/auth/code', buildFailure(503, 'MAIL_UNAVAILABLE'));

  await submitEmail();

  expect(screen.getByText(/We couldn’t send the email/)).toBeVisible();
});

it('asks for a new code when the code has expired', async () => {
  const { api } = await openSignIn();
  api.setHandler('/auth/verify', buildFailure(401, 'CODE_EXPIRED'));
  await submitEmail();

  await pasteCode();

  expect(screen.getByText(/This code has expired/)).toBeVisible();
});

it('deletes one digit when a key press and its text change arrive in one batch', async () => {
  await openSignIn();
  await submitEmail();
  fireEvent.changeText(screen.getByTestId('otp_input_0'), '407');
  const lastFilledCell = screen.getByTestId('otp_input_2');

  act(() => {
    const event = { nativeEvent: { key: 'Backspace' }, preventDefault: jest.fn() };
    fireEvent(lastFilledCell, 'keyPress', event);
    fireEvent.changeText(lastFilledCell, '');
  });

  const cells = screen.getAllByLabelText('6-digit code');
  expect(cells.map(({ props }) => props.value).join('')).toBe('40');
});

it('sends a new code after the countdown', async () => {
  await openSignIn();
  await submitEmail();
  await advanceTime(30_000);

  fireEvent.press(screen.getByText('Send a new code'));
  await advanceTime(1);

  expect(screen.getByText(/We sent a new 6-digit code/)).toBeVisible();
});

it('takes the language of the account when the phone has not chosen one', async () => {
  await openSignIn(buildAccount({ locale: 'fr' }));
  await submitEmail();

  await pasteCode();

  expect(screen.getByText('Compte gratuit')).toBeVisible();
});

it('sends the profile chosen before signing in', async () => {
  await saveSettings({ interestProfile: 'cyclists' });
  const { server } = await openSignIn(buildAccount({ interestProfile: 'drivers' }));
  await submitEmail();

  await pasteCode();

  expect(server.account.user.interestProfile).toBe('cyclists');
});
