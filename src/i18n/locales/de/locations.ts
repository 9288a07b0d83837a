import type { Texts } from '../en';

export const locations: Texts['locations'] = {
  fallbackName: 'Mein Revier',
  list: {
    add: 'Revier hinzufügen',
    manage: 'Reviere verwalten',
    default: 'Standard',
    locked: 'Gesperrt',
    limit:
      'Mehr als {{maxCount}} Reviere sind nicht möglich. Lösche eines, um ein neues anzulegen.',
    freeTier:
      'Ein Revier ist kostenlos, und du kannst es jederzeit verschieben. Weitere gibt es mit Premium.',
    premiumEnded:
      'Premium ist abgelaufen. Deine weiteren Reviere bleiben erhalten und werden mit einem neuen Abo wieder freigeschaltet.',
  },
  menu: {
    open: 'Optionen für {{name}}',
    edit: 'Umbenennen oder verschieben',
    setDefault: 'Als Standard festlegen',
    defaultHint: 'Erscheint beim Start und in Widgets',
    delete: 'Löschen',
    lastLocation:
      'Dein einziges Revier lässt sich nicht löschen, denn die Werte brauchen einen Ort. Du kannst es aber verschieben.',
  },
  deletion: {
    title: '„{{name}}“ löschen?',
    message:
      'Vorhersage und Mitteilungen dazu werden ebenfalls entfernt. Das lässt sich nicht rückgängig machen.',
    defaultMessage:
      'Dein ältestes verbleibendes Revier wird zum Standard. Das lässt sich nicht rückgängig machen.',
    confirm: 'Revier löschen',
  },
  editor: {
    newTitle: 'Neues Revier',
    editTitle: 'Revier bearbeiten',
    lat: 'Breitengrad',
    lon: 'Längengrad',
    name: 'Name',
    save: 'Speichern',
    openSettings: 'Systemeinstellungen öffnen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  search: {
    label: 'Ort oder Koordinaten suchen',
    placeholder: 'Ort oder Koordinaten',
    clear: 'Suche leeren',
    areaNearTown: '{{area}}\u00A0· bei\u00A0{{town}}',
    empty:
      'Kein Ort gefunden. Viele kleine Dörfer fehlen: Suche den nächsten größeren Ort und verschiebe dann die Karte.',
  },
  map: {
    label: 'Karte mit einer Nadel in der Mitte',
    loading: 'Karte wird geladen',
    hint: 'Karte unter die Nadel ziehen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    locate: 'Nadel auf meinen Standort setzen',
    offsetFromTown: '{{distanceKm}}\u00A0km {{direction}} von {{town}}',
    inTown: 'In {{town}}',
    noTown: 'Kein Ort in der Nähe',
  },
  positionError: {
    denied:
      'Kein Zugriff auf den Standort. Suche einen Ort oder setze die Nadel.',
    blocked:
      'Der Standortzugriff ist in den Systemeinstellungen aus. Suche einen Ort oder setze die Nadel.',
    timeout:
      'Die Ortung hat zu lange gedauert. Suche einen Ort oder setze die Nadel.',
    unavailable:
      'Dein Standort ist nicht verfügbar. Suche einen Ort oder setze die Nadel.',
  },
  example: { pair: '51,77 9,58', lat: '51,77', lon: '9,58' },
  error: {
    noPosition:
      'Wähle zuerst die Lage: Suche einen Ort, verschiebe die Karte oder gib Koordinaten ein.',
    missingValue: 'Zwei Zahlen sind nötig: erst Breitengrad, dann Längengrad.',
    wrongAxis: 'Zum Breitengrad gehört N oder S, zum Längengrad O oder W.',
    ambiguous: 'Das ist nicht eindeutig. Schreibe es so: {{example}}.',
    ambiguousDirection:
      'O kann hier Ost oder West bedeuten. Schreibe „Ost“ oder „West“.',
    unknownWord:
      '„{{word}}“ ist nicht lesbar. Schreibe Richtungen als N, S, O oder W und lass andere Wörter weg.',
    outOfRange: {
      lat: 'Der Breitengrad muss zwischen −90 und 90 liegen, nicht bei {{value}}.',
      lon: 'Der Längengrad muss zwischen −180 und 180 liegen, nicht bei {{value}}.',
      minutes: 'Minuten reichen von 0 bis unter 60, nicht bis {{value}}.',
      seconds: 'Sekunden reichen von 0 bis unter 60, nicht bis {{value}}.',
    },
    unsupported: {
      pair: 'Nutze Gradangaben wie {{example}} oder 51°46’N 9°34’O oder einen vollständigen Kartenlink. UTM, Routen und Kurzlinks sind nicht lesbar.',
      lat: 'Gib einen Breitengrad wie {{example}} oder 51°46’N ein.',
      lon: 'Gib einen Längengrad wie {{example}} oder 9°34’O ein.',
    },
    name: {
      empty: 'Gib einen Namen ein.',
      tooLong: 'Ein Name darf höchstens {{maxLength}} Zeichen haben.',
    },
  },
};
