import type { SeasonalPhase, SpeciesId } from '../types/species';

/** Estimates from hunting literature; no data validates the dates or the boosts. */
export const SEASONAL_PHASES: Record<SpeciesId, readonly SeasonalPhase[]> = {
  roe: [
    { name: 'springFeeding', fromMMDD: '0301', toMMDD: '0331', boost: 0 },
    { name: 'territorySeason', fromMMDD: '0401', toMMDD: '0531', boost: 6 },
    { name: 'preRutLull', fromMMDD: '0601', toMMDD: '0714', boost: -5 },
    { name: 'roeRut', fromMMDD: '0715', toMMDD: '0815', boost: 12 },
    { name: 'postRut', fromMMDD: '0816', toMMDD: '0910', boost: -6 },
    { name: 'autumnFeeding', fromMMDD: '0911', toMMDD: '1214', boost: 0 },
    { name: 'winterRest', fromMMDD: '1215', toMMDD: '0229', boost: -6 },
  ],
  boar: [
    { name: 'lateWinter', fromMMDD: '0201', toMMDD: '0229', boost: 0 },
    { name: 'farrowing', fromMMDD: '0301', toMMDD: '0430', boost: -5 },
    { name: 'rearing', fromMMDD: '0501', toMMDD: '0619', boost: 0 },
    { name: 'cropsAndMast', fromMMDD: '0620', toMMDD: '1031', boost: 4 },
    { name: 'boarRut', fromMMDD: '1101', toMMDD: '0131', boost: 8 },
  ],
  fox: [
    { name: 'denning', fromMMDD: '0221', toMMDD: '0331', boost: 0 },
    { name: 'rearing', fromMMDD: '0401', toMMDD: '0630', boost: 5 },
    { name: 'summer', fromMMDD: '0701', toMMDD: '0831', boost: 0 },
    { name: 'dispersal', fromMMDD: '0901', toMMDD: '1224', boost: 0 },
    { name: 'mating', fromMMDD: '1225', toMMDD: '0220', boost: 8 },
  ],
  red: [
    { name: 'springFeeding', fromMMDD: '0401', toMMDD: '0514', boost: 0 },
    { name: 'calving', fromMMDD: '0515', toMMDD: '0719', boost: 0 },
    { name: 'preRutLull', fromMMDD: '0720', toMMDD: '0909', boost: -5 },
    { name: 'rut', fromMMDD: '0910', toMMDD: '1010', boost: 12 },
    { name: 'postRut', fromMMDD: '1011', toMMDD: '1130', boost: -4 },
    { name: 'winterRest', fromMMDD: '1201', toMMDD: '0331', boost: -8 },
  ],
  fallow: [
    { name: 'springFeeding', fromMMDD: '0301', toMMDD: '0531', boost: 0 },
    { name: 'fawning', fromMMDD: '0601', toMMDD: '0814', boost: 0 },
    { name: 'preRutLull', fromMMDD: '0815', toMMDD: '0930', boost: -4 },
    { name: 'preRut', fromMMDD: '1001', toMMDD: '1009', boost: 0 },
    { name: 'rut', fromMMDD: '1010', toMMDD: '1110', boost: 12 },
    { name: 'postRut', fromMMDD: '1111', toMMDD: '1205', boost: -4 },
    { name: 'winterRest', fromMMDD: '1206', toMMDD: '0229', boost: -5 },
  ],
  hare: [
    { name: 'hareMating', fromMMDD: '0115', toMMDD: '0430', boost: 6 },
    { name: 'hareRearing', fromMMDD: '0501', toMMDD: '0930', boost: 0 },
    { name: 'quietSeason', fromMMDD: '1001', toMMDD: '0114', boost: 0 },
  ],
  raccoon: [
    { name: 'mating', fromMMDD: '0201', toMMDD: '0315', boost: 6 },
    { name: 'rearing', fromMMDD: '0316', toMMDD: '0831', boost: 0 },
    { name: 'autumnFattening', fromMMDD: '0901', toMMDD: '1130', boost: 5 },
    { name: 'winterRest', fromMMDD: '1201', toMMDD: '0131', boost: -12 },
  ],
  badger: [
    { name: 'mating', fromMMDD: '0201', toMMDD: '0331', boost: 4 },
    { name: 'rearing', fromMMDD: '0401', toMMDD: '0630', boost: 0 },
    { name: 'mating', fromMMDD: '0701', toMMDD: '0831', boost: 6 },
    { name: 'autumnFattening', fromMMDD: '0901', toMMDD: '1114', boost: 0 },
    { name: 'winterRest', fromMMDD: '1115', toMMDD: '0131', boost: -15 },
  ],
};
