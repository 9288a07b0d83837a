export const locations = {
  fallbackName: 'My hunting ground',
  list: {
    add: 'Add a hunting ground',
    manage: 'Manage hunting grounds',
    default: 'Default',
    locked: 'Locked',
    limit:
      'You have reached the limit of {{maxCount}} hunting grounds. Delete one to add another.',
    freeTier:
      'One hunting ground is free, and you can move it at any time. Premium adds more.',
    premiumEnded:
      'Premium has ended. Your other grounds are kept and unlock when you subscribe again.',
  },
  menu: {
    open: 'Options for {{name}}',
    edit: 'Rename or move',
    setDefault: 'Set as default',
    defaultHint: 'Shown at launch and in widgets',
    delete: 'Delete',
    lastLocation:
      'Your only hunting ground cannot be deleted, because the scores need a place. You can move it instead.',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    message: 'Its forecast and alerts are removed too. This cannot be undone.',
    defaultMessage:
      'Your oldest remaining hunting ground becomes the default. This cannot be undone.',
    confirm: 'Delete hunting ground',
  },
  editor: {
    newTitle: 'New hunting ground',
    editTitle: 'Edit hunting ground',
    lat: 'Latitude',
    lon: 'Longitude',
    name: 'Name',
    save: 'Save',
    openSettings: 'Open phone settings',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  search: {
    label: 'Search a town or paste coordinates',
    placeholder: 'Town or coordinates',
    clear: 'Clear search',
    areaNearTown: '{{area}}\u00A0· near\u00A0{{town}}',
    empty:
      'No town found. Many small villages are not listed: search for the nearest town, then drag the map.',
  },
  map: {
    label: 'Map with a pin in its centre',
    loading: 'Loading the map',
    hint: 'Drag the map to place the pin',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    locate: 'Move the pin to my position',
    offsetFromTown: '{{distanceKm}}\u00A0km {{direction}} of {{town}}',
    inTown: 'In {{town}}',
    noTown: 'No town nearby',
  },
  positionError: {
    denied: 'Location access was not allowed. Search a town or place the pin.',
    blocked:
      'Location access is off in your phone’s settings. Search a town or place the pin.',
    timeout:
      'Your position was not found in time. Search a town or place the pin.',
    unavailable:
      'Your position is not available. Search a town or place the pin.',
  },
  example: { pair: '51.77, 9.58', lat: '51.77', lon: '9.58' },
  error: {
    noPosition:
      'Choose a position first: search a town, drag the map or enter coordinates.',
    missingValue: 'Two numbers are needed: latitude, then longitude.',
    wrongAxis: 'Latitude takes N or S, and longitude takes E or W.',
    ambiguous: 'This can be read in two ways. Write it like {{example}}.',
    ambiguousDirection: 'O can mean east or west here. Write E or W.',
    unknownWord:
      '“{{word}}” cannot be read. Write directions as N, S, E or W, and leave out other words.',
    outOfRange: {
      lat: 'Latitude must be between −90 and 90, not {{value}}.',
      lon: 'Longitude must be between −180 and 180, not {{value}}.',
      minutes: 'Minutes must be from 0 to under 60, not {{value}}.',
      seconds: 'Seconds must be from 0 to under 60, not {{value}}.',
    },
    unsupported: {
      pair: 'Use degrees such as {{example}} or 51°46’N 9°34’E, or a full map link. UTM, routes and short links cannot be read.',
      lat: 'Enter a latitude such as {{example}} or 51°46’N.',
      lon: 'Enter a longitude such as {{example}} or 9°34’E.',
    },
    name: {
      empty: 'Enter a name.',
      tooLong: 'A name can have at most {{maxLength}} characters.',
    },
  },
};
