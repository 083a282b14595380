export const signIn = {
  submit: 'Sign in',
  invitation: {
    title: 'Sign in for warning notifications',
    message: 'Free. All it takes is your email.',
  },
  email: {
    title: 'Sign in to Nordet',
    message:
      'Get warnings for your places, and keep your list on all your phones. It’s free, with no password.',
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address like you@example.com.',
    submit: 'Send a code',
    note: 'New here? We’ll create your account and store your places in it. By signing in, you accept the terms of use.',
  },
  code: {
    title: 'Check your email',
    sentTo: 'We sent a {{length}}-digit code to',
    resentTo: 'We sent a new {{length}}-digit code to',
    lifetime: 'It works for {{minutes}}\u00a0minutes.',
    label: '{{length}}-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    changeEmail: 'Use a different email',
  },
};
