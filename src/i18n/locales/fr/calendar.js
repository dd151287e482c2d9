export default {
  calendar: {
    sync: 'Synchroniser avec le calendrier du téléphone',
    syncHint:
      'Affiche les événements du téléphone dans votre semaine et permet d’en ajouter à ses calendriers.',
    reasons: {
      off: 'La synchronisation est désactivée.',
      denied: 'L’app n’est pas autorisée à y accéder.',
      failed: 'Sa lecture vient d’échouer.',
      unavailable: 'Un navigateur n’a pas accès au calendrier du téléphone.',
    },
    notConnected: 'Calendrier du téléphone non connecté',
    notLoaded: 'Les événements du téléphone ne sont pas chargés pour cette semaine.',
    add: 'Ajouter un événement',
    newTitle: 'Nouvel événement',
    editTitle: 'Modifier l’événement',
    hours: 'Heures de la semaine',
    untitled: '(Sans titre)',
    onPhone: 'calendrier du téléphone',
    readOnly: 'Pour modifier cet événement, utilisez le calendrier du téléphone.',
    allDay: 'Toute la journée',
    allDayShort: 'Jour entier',
    allDayLong: 'toute la journée',
    startDate: 'Date de début',
    startTime: 'Heure de début',
    endDate: 'Date de fin',
    endTime: 'Heure de fin',
    repeat: 'Répétition',
    recurrences: { none: 'Aucune', daily: 'Chaque jour', weekly: 'Chaque semaine', monthly: 'Chaque mois' },
    wholeSeries: 'Les modifications s’appliquent à toute la série.',
    customRule:
      'Les modifications s’appliquent à toute la série. Sa répétition vient du téléphone\u00a0: modifiez-y ses horaires.',
    ringsEachTime: 'Sonnera à chaque occurrence.',
    ringsAllDay: 'Sonnera à chaque occurrence, en comptant à partir de 9\u00a0h.',
    target: 'Calendrier',
    appOnly: 'App uniquement',
    phoneCalendar: 'Calendrier du téléphone',
    deletesSeries: 'Toute la série sera supprimée.',
    deletesOnPhone: 'L’événement quittera aussi le calendrier du téléphone.',
  },
  problems: {
    endNotAfterStart: 'La fin doit être après le début.',
    endBeforeStart: 'La fin ne peut pas précéder le début.',
    longerThanRepeat: 'Un événement répété doit finir avant de recommencer.',
    phoneCannotHold:
      'Le calendrier de ce téléphone n’accepte pas de journée entière répétée. Choisissez «\u00a0App uniquement\u00a0».',
  },
  failures: {
    phoneWrite: 'Le calendrier du téléphone a refusé la modification. Rien n’a changé.',
    phoneOff:
      'Cet événement dépend du calendrier du téléphone, qui n’est pas connecté. Activez la synchronisation dans les réglages.',
    phoneLeftover:
      'Enregistré, mais l’ancien événement est resté dans le calendrier du téléphone. Supprimez-le là-bas.',
    phoneRule: 'La répétition de cette série vient du téléphone. Modifiez-y ses horaires.',
  },
};
