export default {
  calendar: {
    sync: 'Synchroniser avec le calendrier du téléphone',
    syncHint:
      'Affiche les événements du téléphone dans votre semaine et permet d’en ajouter à ses calendriers.',
    reasons: {
      denied: 'L’app n’est pas autorisée à y accéder.',
      failed: 'Impossible de le lire pour le moment.',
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
    ringsEachTime: 'Sonnera à chaque occurrence.',
    target: 'Calendrier',
    appOnly: 'App uniquement',
    phoneCalendar: 'Calendrier du téléphone',
    deletesOnPhone: 'Il sera aussi retiré du calendrier du téléphone. Cette action est définitive.',
    customRule: 'La répétition de cette série a été réglée sur le téléphone : modifiez-y ses horaires.',
    endDateHint: 'La date de fin est celle de chaque occurrence. Pour arrêter la série, réglez « Jusqu’au ».',
    showDay: 'Afficher %{day}',
    showWeek: 'Afficher la semaine',
    more: '%{number} de plus, %{day}',
  },
  problems: {
    endNotAfterStart: 'La fin doit être après le début.',
    endBeforeStart: 'La fin ne peut pas précéder le début.',
    phoneCannotHold:
      'Le calendrier de ce téléphone n’accepte pas de journée entière répétée. Choisissez «\u00a0App uniquement\u00a0».',
    endsOvernight: 'La fin doit être après le début. Pour finir le lendemain, changez la date de fin.',
    longerThanRepeat:
      'L’événement est trop long pour cette répétition. Pour arrêter la série, réglez « Jusqu’au ».',
    untilBeforeStart: 'La série ne peut pas finir avant la date de début.',
    skippedTime: 'Cette heure n’existe pas ce jour-là. Commencez la série un autre jour.',
  },
  failures: {
    phoneWrite: 'Le calendrier du téléphone a refusé la modification. Rien n’a changé.',
    phoneOff:
      'Cet événement dépend du calendrier du téléphone, qui n’est pas connecté. Activez la synchronisation dans les réglages.',
    phoneRule: 'La répétition de cette série vient du téléphone. Modifiez-y ses horaires.',
    phoneDenied:
      'Cet événement appartient au calendrier du téléphone. Autorisez l’accès au calendrier dans les réglages du téléphone.',
    phoneHalfway:
      'La modification n’a abouti qu’en partie. Vérifiez cet événement dans le calendrier du téléphone.',
  },
};
