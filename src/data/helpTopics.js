export const HELP_TOPICS = [
  {
    question: 'Why was an alert late?',
    answer:
      'Your phone decides when apps may run in the background. Alert status, at the top of Settings, shows what is holding checks back. On an iPhone, checks stop if you swipe Postbell away in the app switcher.',
  },
  {
    question: 'Which servers work?',
    answer:
      "Exchange 2016 web mail, also behind your company's own sign-in page. Other Exchange versions and personal mail such as Gmail or Outlook.com do not work.",
  },
  {
    question: 'Does Office 365 work?',
    answer:
      'You can read and write mail. Alerts work only if Office 365 allows background checks for your account, which it usually does not. Postbell tries one during setup and tells you. Changes made by Microsoft can affect both.',
  },
  {
    question: 'Where is my password kept?',
    answer:
      "In this phone's secure storage, and only if auto login is on. It goes only to your mail server and to the sign-in pages that you confirmed during setup.",
  },
  {
    question: 'I changed my password. What now?',
    answer:
      'Enter the new one in Settings › Account. Postbell stops using a password as soon as it is refused, so it will not lock your account.',
  },
];
