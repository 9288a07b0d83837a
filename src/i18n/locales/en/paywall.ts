export const paywall = {
  title: 'Plan the whole week',
  subtitle: 'Today always stays free.',
  benefit: {
    week: 'Seven days, for all eight species',
    bestSit: 'The best sit of the week',
    locations: 'Several hunting grounds, side by side',
    alerts: 'Alerts up to three days ahead',
    widget: 'A three-day widget',
  },
  plans: 'Plans',
  yearly: {
    name: 'Yearly',
    price: '{{price}} a year',
    buy: 'Buy for {{price}} a year',
  },
  monthly: {
    name: 'Monthly',
    price: '{{price}} a month',
    buy: 'Buy for {{price}} a month',
  },
  saving: 'Save {{percent}}',
  loading: 'Loading prices…',
  buying: 'Waiting for the store…',
  renewal: 'Renews automatically until you cancel it in the store.',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  failure: {
    cancelled: 'Cancelled. You have not been charged.',
    nothingToRestore:
      'Nothing to restore. This store account has no active subscription.',
    pending:
      'Your purchase is waiting for approval. Premium starts as soon as it is approved.',
    refused:
      'The store refused the purchase. Check your payment method and try again.',
    unavailable:
      'The store is unavailable. So far, Premium can be bought only on an iPhone with an internet connection.',
  },
};
