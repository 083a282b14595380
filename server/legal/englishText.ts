export const ENGLISH_TEXT = {
  languageName: 'English',
  contact: 'Questions or requests:',
  disclaimer: 'Nordet does not replace official emergency alerting.',
  pages: {
    privacy: {
      title: 'Privacy policy',
      summary: 'No ads. No tracking. Your data is never sold.',
      sections: [
        {
          heading: 'Your location',
          text: 'Your precise location stays on your phone. To get weather and warnings, the app sends only an approximate area, about 1\u00a0km across. We don’t store or log it. Searches never leave your phone.',
        },
        {
          heading: 'If you create an account',
          text: 'We store your email address, language, interests, notification settings, and the names and coordinates of your saved places, so we can sync them and send you their warnings. We also keep your phones’ notification tokens and a record of the notifications we sent.',
        },
        {
          heading: 'If you subscribe',
          text: 'Apple or Google handles your payment. We store your plan, its expiry date and the store’s transaction identifier. We never see your card.',
        },
        {
          heading: 'Usage statistics',
          text: 'Usage statistics, including purchases, are off unless you turn them on in Account. They go only to our own server, hold no locations and are kept for 90\u00a0days. Turning them off deletes them.',
        },
        {
          heading: 'Who else handles your data',
          text: 'Our hosting and email providers process data only to run Nordet. Apple or Google delivers your notifications. To limit abuse, we keep a scrambled form of the email and IP address that asked for a code, for about a day.',
        },
        {
          heading: 'Your choices',
          text: 'You can use Nordet without an account, and delete your account at any time, in the app or on this site. Write to us to get a copy of your data or to correct it.',
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      summary: 'What you can expect from Nordet, and what we ask of you.',
      sections: [
        {
          heading: 'Not an emergency service',
          text: 'Forecasts, warnings and notifications can be late, wrong or missing. Keep your phone’s emergency alerts on and follow the instructions of local authorities.',
        },
        {
          heading: 'Official data and estimates',
          text: 'Information labelled Official comes from public agencies, which do not endorse Nordet. Information labelled Estimate is our own, made from radar. Nordet covers Canada only.',
        },
        {
          heading: 'Your account',
          text: 'Use an email address that belongs to you and keep your codes to yourself. We may close an account that is used to disrupt the service or harm others.',
        },
        {
          heading: 'Nordet Pro',
          text: 'Apple or Google bills your subscription monthly or yearly, at the price shown when you buy. It renews until you cancel it in your store account, at least 24\u00a0hours before the next period. The store handles refunds.',
        },
        {
          heading: 'Our responsibility',
          text: 'Nordet is provided as is, to the extent that the law allows. Nothing here limits your rights under the consumer protection laws of your province or territory.',
        },
      ],
    },
    'account-deletion': {
      title: 'Delete your account',
      summary: 'Do it here, or tap your email address in the app’s Settings.',
      sections: [
        {
          heading: 'What is deleted',
          text: 'Your email address, synced places, settings, notification records and usage statistics are deleted right away, and notifications stop. Places saved on your phone stay there.',
        },
        {
          heading: 'If you have Nordet Pro',
          text: 'Deleting your account does not cancel your subscription. Cancel it in the App\u00a0Store or on Google\u00a0Play so you aren’t billed again.',
        },
      ],
    },
  },
  deletionForm: {
    emailHeading: 'Confirm it’s you',
    emailText: 'Enter your account’s email address and we’ll send you a 6-digit code.',
    emailLabel: 'Email',
    sendCode: 'Send a code',
    codeHeading: 'Check your email',
    codeText: 'Deletion can’t be undone. To go ahead, enter the code we sent to',
    codeLabel: '6-digit code',
    confirm: 'Permanently delete my account',
    restart: 'Get a new code',
    deleted: {
      heading: 'Your account was deleted',
      text: 'We no longer hold any data about you, and you won’t get any more notifications.',
    },
    notFound: {
      heading: 'There is nothing to delete',
      text: 'No Nordet account uses this email address.',
    },
    errors: {
      email: 'Enter an email address like you@example.com.',
      code: 'That code is wrong or has expired.',
      rateLimited: 'Too many tries. Try again later.',
      unavailable: 'Something went wrong on our side, and nothing was deleted. Try again shortly.',
    },
  },
};
