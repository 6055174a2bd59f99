export const support = {
  title: 'Support Bayn',
  rowSubtitle: 'An optional one-time purchase',
  heading: 'Help Bayn keep going',
  message:
    'Bayn has no ads and no tracking. If it serves you well, you can support its development once.',
  supporter: 'Supporter',
  thanksHeading: 'Thank you',
  thanksMessage:
    'Your support keeps Bayn free and private for everyone. May Allah reward you with good.',
  benefits: {
    themes: { title: 'Four more widget themes', subtitle: 'Dusk, Ocean, Desert and Pearl' },
    mark: { title: 'A thank-you mark', subtitle: 'In Settings, for your eyes only' },
  },
  freeNote: 'Everything else in Bayn is free for everyone, with or without this purchase.',
  priceNote: 'The store shows the price before you pay.',
  purchase: 'Become a supporter',
  restore: 'Restore purchase',
  chooseTheme: 'Choose a widget theme',
  results: {
    CANCELLED: 'Cancelled. Nothing has changed.',
    UNAVAILABLE: 'The store isn’t available, so purchases can’t be made or restored for now.',
    FAILED:
      'The store couldn’t finish that. Try again later, or restore the purchase if you were charged.',
    NOT_FOUND: 'No earlier purchase was found for this store account.',
  },
};
