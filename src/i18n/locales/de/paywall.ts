import type { Texts } from '../en';

export const paywall: Texts['paywall'] = {
  title: 'Plane deine Woche',
  subtitle: 'Heute bleibt immer kostenlos.',
  benefit: {
    week: 'Sieben Tage, alle acht Wildarten',
    bestSit: 'Der beste Ansitz der Woche',
    locations: 'Mehrere Reviere im Vergleich',
    alerts: 'Mitteilungen bis zu 3 Tage vorher',
    widget: 'Ein Widget für drei Tage',
  },
  plans: 'Abos',
  yearly: {
    name: 'Jährlich',
    price: '{{price}} im Jahr',
    buy: 'Für {{price}} im Jahr kaufen',
  },
  monthly: {
    name: 'Monatlich',
    price: '{{price}} im Monat',
    buy: 'Für {{price}} im Monat kaufen',
  },
  saving: 'Spare {{percent}}',
  loading: 'Preise werden geladen …',
  buying: 'Warten auf den Store …',
  renewal: 'Verlängert sich automatisch, bis du das Abo im Store kündigst.',
  restore: 'Wiederherstellen',
  restoring: 'Wird geprüft …',
  terms: 'AGB',
  privacy: 'Datenschutz',
  failure: {
    cancelled: 'Abgebrochen. Es wurde nichts abgebucht.',
    nothingToRestore:
      'Nichts wiederherzustellen. Dieses Store-Konto hat kein aktives Abo.',
    pending:
      'Dein Kauf wartet auf Freigabe. Sobald sie da ist, startet Premium.',
    refused:
      'Der Store hat den Kauf abgelehnt. Prüfe deine Zahlungsmethode und versuche es erneut.',
    unavailable:
      'Der Store ist nicht verfügbar. Premium lässt sich bisher nur auf einem iPhone mit Internetverbindung kaufen.',
  },
};
