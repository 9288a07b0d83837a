import type { Texts } from '../en';

export const onboarding: Texts['onboarding'] = {
  page: 'Seite {{pageNumber}} von {{pageCount}}',
  tagline: 'Wissen, wann sich der Ansitz lohnt.',
  continue: 'Weiter',
  locationTitle: 'Wo jagst du?',
  locationMessage:
    'Highseat braucht einen Ort für Wetter, Sonne und Mond. Du kannst ihn jederzeit verschieben.',
  usePosition: 'Meinen Standort nutzen',
  findingPosition: 'Standort wird gesucht',
  chooseOnMap: 'Auf der Karte wählen',
  feature: {
    score: {
      title: 'Ein Wert von 0 bis 100',
      message: 'Wetter, Dämmerung und Mond, für acht Wildarten.',
    },
    windows: {
      title: 'Die beste Zeit für den Ansitz',
      message: 'Jeden Tag ein Zeitfenster am Morgen und am Abend.',
    },
    disclaimer: {
      title: 'Kein Versprechen',
      message: 'Der Wert zeigt die Bedingungen, nicht deine Erfolgschance.',
    },
    privacy: {
      title: 'Kein Konto, kein Tracking',
      message: 'Nur ein gerundeter Standort geht an den Wetterdienst.',
    },
  },
};
