import type { Texts } from '../en';
import { sunMoon } from './sunMoon';

export const about: Texts['about'] = {
  score: {
    title: 'So entsteht der Wert',
    headline: 'Bedingungen von\u00A00\u00A0bis\u00A0100',
    summary:
      'Der Wert zeigt, wie gut Licht, Wetter und Jahreszeit zum Ansitz passen. Er ist keine Erfolgschance.',
    bands:
      'Wenig Wind und stabiler Luftdruck reichen für „Gut“, daher sind die meisten Tage grün. Unter „Heute“ steht auch, wie ein Tag im Vergleich abschneidet.',
    factors: 'Jede Stunde beginnt bei {{baseScore}}',
    range: '{{min}} bis {{max}}',
    factor: {
      twilight:
        'Zählt am meisten in der Stunde vor und nach Sonnenauf- und -untergang, je nachdem, wie aktiv die Wildart dann ist.',
      wind: 'Ruhige Luft bringt Punkte. Je stärker der Wind, desto mehr kostet er.',
      precipitation:
        'Regen und Schnee kosten Punkte. Leichtes Nieseln nach Regen bringt ein paar dazu.',
      pressure:
        'Bleibt der Luftdruck drei Stunden stabil oder steigt er, gibt es Punkte. Fällt er rasch, gibt es Abzug.',
      temperature:
        'Ist es kühler als zur Jahreszeit üblich, gibt es Punkte. Ist es wärmer, gibt es Abzug.',
      moon: 'Bei nachtaktivem Wild bringt heller Mond Punkte, eine dunkle Nacht kostet Punkte. Im allgemeinen Wert zählt der Mond zur Hälfte.',
      solunar: `Einige Punkte in der Hauptzeit, weniger in der Nebenzeit. ${sunMoon.solunar.disclaimer}`,
      season:
        'Phasen wie Brunft oder Winterruhe. Zählt nicht zum allgemeinen Wert.',
    },
    results: 'Von der Stunde zum Tag',
  },
  disclaimers: {
    title: 'Wichtige Hinweise',
    headline: 'Eine Hilfe, kein Versprechen',
    summary:
      'Die Werte zeigen Bedingungen, keine Erfolgschance. Im Revier entscheidest immer du.',
  },
  privacy: {
    title: 'Datenschutz',
    headline: 'Dein Revier bleibt deins',
    summary:
      'Highseat hat kein Konto, keine Werbung, kein Tracking und keinen eigenen Server.',
  },
  terms: {
    title: 'Nutzungs\u00ADbedingungen',
    headline: 'Heute ist immer kostenlos',
    summary:
      'Alles zum heutigen Tag in einem Revier kostet nichts. Premium ergänzt die kommenden Tage und weitere Reviere.',
  },
  topic: {
    dayScore: {
      title: 'Tageswert',
      text: 'Der Durchschnitt der drei besten Stunden des Tages.',
    },
    windows: {
      title: 'Morgen- und Abendansitz',
      text: 'Die jeweils beste Spanne von mindestens einer Stunde um die Morgen- und die Abenddämmerung.',
    },
    species: {
      title: 'Wildarten',
      text: 'Jede hat ihren eigenen Tagesrhythmus und reagiert anders auf Wetter und Mond. Der allgemeine Wert nutzt den mittleren Rhythmus.',
    },
    legalNight: {
      title: 'Nachtzeit',
      text: 'Reh-, Rot- und Damwild haben den Wert 0. Schwarzwild behält seine Werte, weil die Nachtjagd darauf regional verschieden geregelt ist.',
    },
    law: {
      title: 'Keine Rechtsauskunft',
      text: 'Highseat kennt weder Jagd- und Schonzeiten noch Genehmigungen. Ein Wert oder eine Uhrzeit ist nie eine Erlaubnis zur Jagd.',
    },
    sunTimes: {
      title: 'Die Nachtzeit stellst du ein',
      text: 'Sie folgt den Minuten in den Einstellungen, nicht dem Recht deiner Region. Sonnen- und Mondzeiten gelten für einen ebenen Horizont. Berge und Wolken ändern das Licht.',
    },
    safety: {
      title: 'Vorhersagen können irren',
      text: 'Hinweise auf Gewitter, Böen und Nebel ersetzen keine amtliche Wetterwarnung. Baume ab, wenn das Wetter umschlägt.',
    },
    estimates: {
      title: 'Wild hat seine eigene Uhr',
      text: 'Der Einfluss von Wetter, Mond und Jahreszeit ist geschätzt, ebenso der Tagesrhythmus von Rot- und Damwild. Äsung und Störungen fließen nicht ein.',
    },
    solunar: {
      title: 'Solunar ist nicht belegt',
      text: sunMoon.solunar.disclaimer,
    },
    storage: {
      title: 'Auf deinem Handy',
      text: 'Reviere, Einstellungen, Vorhersagen, letzte Mitteilungen, dein Abo-Status und eine zufällige Kaufkennung liegen auf deinem Handy. Ein Backup deines Handys kann sie enthalten.',
    },
    position: {
      title: 'Dein Standort',
      text: 'Er wird nur abgefragt, wenn du damit ein Revier anlegst oder verschiebst, nie im Hintergrund. Karte und Ortssuche arbeiten offline.',
    },
    weather: {
      title: 'Wetterabfragen',
      text: 'Open-Meteo erhält die Koordinaten eines Reviers, auf etwa 1\u00A0km gerundet, und sieht deine IP-Adresse. Der Name des Reviers wird nie übertragen. Vorhersagen werden auch im Hintergrund geladen.',
    },
    purchases: {
      title: 'Käufe',
      text: 'Dein App-Store wickelt die Zahlung ab. Highseat übergibt ihm die Kaufkennung und sieht weder deinen Namen noch Zahlungsdaten.',
    },
    alerts: {
      title: 'Mitteilungen und Widgets',
      text: 'Beide entstehen auf deinem Handy, ohne Push-Dienst.',
    },
    deletion: {
      title: 'Daten löschen',
      text: 'Mit einem Revier löschst du auch seine Vorhersage. Entfernst du die App, wird alles gelöscht, was sie auf deinem Handy gespeichert hat.',
    },
    subscription: {
      title: 'Abo',
      text: 'Premium wird monatlich oder jährlich über dein Store-Konto abgerechnet, zum vor dem Kauf gezeigten Preis. Für Zahlung und Erstattung gelten die Bedingungen des Stores.',
    },
    renewal: {
      title: 'Verlängern und kündigen',
      text: 'Das Abo verlängert sich automatisch, bis du es im Store kündigst, und läuft dann bis zum Ende des bezahlten Zeitraums. Die App zu entfernen ist keine Kündigung.',
    },
    expiry: {
      title: 'Wenn Premium endet',
      text: 'Der heutige Tag in deinem Standardrevier bleibt dir. Die anderen Reviere werden gesperrt, nicht gelöscht.',
    },
    availability: {
      title: 'Verfügbarkeit',
      text: 'Die Werte brauchen eine Vorhersage von Open-Meteo, die ausfallen kann. Dein Handy bestimmt, wann Apps im Hintergrund laufen. Mitteilungen und Widgets können sich daher verspäten oder ausbleiben.',
    },
    responsibility: {
      title: 'Deine Verantwortung',
      text: 'Highseat ist eine Planungshilfe. Für eine sichere und rechtmäßige Jagd bleibst du verantwortlich. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
    },
  },
  sources: {
    title: 'Datenquellen',
    headline: 'Aus offenen Daten',
    summary:
      'Sonne und Mond berechnet dein Handy mit Formeln aus „Astronomical Algorithms“ von Jean Meeus. Den Rest verdanken wir diesen Projekten.',
    source: 'Quelle',
    group: {
      weather: 'Wetter',
      activity: 'Wildaktivität',
      map: 'Karte',
      design: 'Schrift und Symbole',
    },
    license: {
      ccBy: 'CC BY 4.0',
      cc0: 'CC0 1.0',
      odbl: 'ODbL 1.0',
      publicDomain: 'Gemeinfrei',
      ofl: 'SIL OFL 1.1',
      apache: 'Apache 2.0',
    },
    credit: {
      openMeteo: {
        title: 'Wetterdaten von Open-Meteo.com',
        text: 'Stündliche Vorhersagen, aus denen Highseat seine Werte berechnet.',
      },
      jura: {
        title: 'Ain und Jura, Frankreich',
        text: 'Gimenez, Kervellec, Fanjul, Chaine, Marescot, Bollet und Duchamp, 2022. Wildkamera-Nachweise, zusammengefasst zu den Kurven von Rehwild, Schwarzwild, Fuchs, Feldhase und Dachs.',
      },
      antwerp: {
        title: 'Antwerpen, Belgien',
        text: 'D’hondt, Casaer, Vercammen, Pallemaerts, Adriaens, Desmet und Govaert (INBO, MUNTJAC_ANTWERP). Wildkamera-Nachweise, zusammengefasst zu den Kurven von Rehwild und Fuchs.',
      },
      boeblingen: {
        title: 'Böblingen, Deutschland',
        text: 'Rob Weiss, Wildlife Identification and Analysis. Wildkamera-Nachweise, zusammengefasst zur Kurve des Waschbären.',
      },
      geoNames: {
        title: 'GeoNames',
        text: 'Eine Auswahl von Orten und Regionen, einige Namen in die ortsübliche Form geändert.',
      },
      naturalEarth: { title: 'Natural Earth', text: 'Küsten und Grenzen.' },
      timeZones: {
        title: 'Timezone Boundary Builder',
        text: 'Vereinfachte Zeitzonen. ©\u00A0OpenStreetMap-Mitwirkende.',
      },
      barlow: { title: 'Barlow', text: '© 2017 The Barlow Project Authors.' },
      icons: { title: 'Material Design Icons', text: 'Von Pictogrammers.' },
    },
  },
  licenses: {
    title: 'Lizenzen',
    headline: 'Mit freier Software',
    summary:
      'Highseat enthält diese Bibliotheken oder wird mit ihnen erstellt. Tippe auf eine, um ihre Lizenz im englischen Original zu lesen.',
    loading: 'Lizenzen werden geladen',
  },
};
