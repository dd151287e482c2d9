export default {
  storage: {
    unreadable: {
      title: 'Impossible d’ouvrir vos données',
      text: 'Rien n’a été effacé. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    },
    newer: {
      title: 'L’app doit être mise à jour',
      text: 'Vos données viennent d’une version plus récente. Rien n’a été effacé\u00a0: mettez l’app à jour pour les ouvrir.',
    },
    otherTab: {
      title: 'Déjà ouvert dans un autre onglet',
      text: 'L’app ne fonctionne que dans un onglet à la fois. Fermez l’autre, puis réessayez.',
    },
    damaged: {
      title: 'Vos données sont endommagées',
      text: 'Restaurez une sauvegarde ou repartez de zéro. Dans les deux cas, le fichier endommagé est mis de côté, sans être effacé.',
    },
    partlyDamaged:
      'Une partie de vos données est endommagée, et ne peut pas s’afficher. Restaurez une sauvegarde ou repartez de zéro.',
    steps: {
      deleteAll: {
        title: 'Supprimer toutes les données ?',
        message:
          'Tout le contenu de l’app sera effacé. Le calendrier du téléphone et vos fichiers de sauvegarde restent intacts.',
        action: 'Supprimer',
      },
      deleteForGood: {
        title: 'Tout supprimer définitivement ?',
        message: 'C’est la dernière étape. Cette action est définitive.',
        action: 'Supprimer',
      },
      afresh: {
        title: 'Repartir de zéro ?',
        message:
          'L’app redémarrera vide. Son fichier actuel est mis de côté sur cet appareil, à la place de ce qu’une restauration précédente avait gardé.',
        action: 'Repartir de zéro',
      },
      takeBack: {
        title: 'Annuler la dernière restauration ?',
        message:
          'Les données qu’elle a remplacées reviennent. Les données actuelles sont gardées, au cas où vous changeriez d’avis.',
        action: 'Restaurer',
      },
      redo: {
        title: 'Revenir aux données restaurées ?',
        message:
          'Vous les retrouverez comme vous les avez laissées. Les données actuelles sont gardées, au cas où vous changeriez d’avis.',
        action: 'Restaurer',
      },
    },
  },
  failures: {
    backup: 'La sauvegarde n’a pas pu être enregistrée. Réessayez, ou choisissez un autre dossier.',
    restore: 'La restauration a échoué. Rien n’a été modifié ; réessayez.',
    tidy: 'Une copie de travail de vos données n’a pas pu être retirée de cet appareil.',
    damaged: 'Échec : vos données sont endommagées. Vous pouvez restaurer une sauvegarde dans les Réglages.',
  },
  settings: {
    data: {
      title: 'Vos données',
      deleteAll: 'Supprimer toutes les données',
      where:
        'Tout est stocké sur cet appareil, et disparaît si vous désinstallez l’app. Une sauvegarde est un fichier qui contient tout. Il n’est pas chiffré : gardez-le en lieu sûr.',
    },
  },
  backup: {
    save: 'Faire une sauvegarde',
    saved: 'Sauvegarde enregistrée',
    downloaded: 'Sauvegarde envoyée dans vos téléchargements',
    never: 'Aucune sauvegarde pour le moment',
    last: 'Dernière sauvegarde : %{when}',
    daily: 'Sauvegarde quotidienne automatique',
    dailyHint:
      'Chaque jour où vous ouvrez l’app, une copie va dans le dossier de votre choix. Les sept dernières sont gardées. Seul un dossier copié ailleurs survit à ce téléphone.',
    folderGone: 'Sauvegardes quotidiennes arrêtées : leur dossier a disparu.',
    chooseFolder: 'Choisir un dossier',
    suggestion: 'Vos données n’ont pas de copie.',
    restore: 'Restaurer une sauvegarde',
    checking: 'Vérification du fichier…',
    restored: 'Sauvegarde restaurée',
    takeBack: 'Annuler la dernière restauration',
    redo: 'Revenir aux données restaurées',
    confirm: {
      title: 'Restaurer cette sauvegarde ?',
      message:
        'Elle date du %{day} à %{time}, et contient %{holdings}.\n\nElle remplace tout le contenu de l’app.',
      action: 'Restaurer',
    },
    holds: {
      tasks: {
        one: '%{count} tâche',
        other: '%{count} tâches',
      },
      routines: {
        one: '%{count} tâche répétée',
        other: '%{count} tâches répétées',
      },
      quests: {
        one: '%{count} quête',
        other: '%{count} quêtes',
      },
      dreams: {
        one: '%{count} rêve',
        other: '%{count} rêves',
      },
      events: {
        one: '%{count} événement',
        other: '%{count} événements',
      },
      recipes: {
        one: '%{count} recette',
        other: '%{count} recettes',
      },
      extras: {
        one: '%{count} article de courses',
        other: '%{count} articles de courses',
      },
      workouts: {
        one: '%{count} entraînement',
        other: '%{count} entraînements',
      },
      weights: {
        one: '%{count} pesée',
        other: '%{count} pesées',
      },
      nothing: 'seulement des réglages',
    },
    refused: {
      empty: 'Ce fichier est vide. Rien n’a été modifié.',
      cut: 'Ce fichier est incomplet ou endommagé. Rien n’a été modifié ; essayez une autre copie.',
      foreign: 'Ce fichier n’est pas une sauvegarde de cette app. Rien n’a été modifié.',
      encoding:
        'Ce fichier a été enregistré dans un autre encodage. Rien n’a été modifié ; réenregistrez-le en UTF-8.',
      unreadable: 'Ce fichier n’a pas pu être lu comme du texte. Rien n’a été modifié.',
      newer:
        'Cette sauvegarde vient d’une version plus récente. Rien n’a été modifié ; mettez l’app à jour pour la restaurer.',
      broken:
        'Cette sauvegarde enfreint les règles de l’app dans %{part}. Rien n’a été modifié ; essayez une autre copie.',
      tooLarge: 'Ce fichier est trop gros : une sauvegarde fait au plus %{max} Mo. Rien n’a été modifié.',
    },
    parts: {
      outline: 'sa structure',
      settings: 'ses réglages',
      tasks: 'ses tâches',
      goals: 'ses quêtes ou ses rêves',
      events: 'ses événements',
      food: 'ses recettes, ses menus ou sa liste de courses',
      sport: 'ses entraînements',
      dashboard: 'ses pesées ou ses calories',
    },
  },
};
