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
  },
  failures: {
    scrub:
      'Vos données sont supprimées, mais leur fichier n’a pas pu être nettoyé. Libérez de l’espace et recommencez.',
  },
  settings: {
    data: {
      title: 'Vos données',
      where: 'Tout est stocké sur cet appareil. Désinstaller l’app efface vos données.',
      deleteAll: 'Supprimer toutes les données',
      first: {
        title: 'Supprimer toutes les données\u00a0?',
        message: 'Tout le contenu de l’app sera effacé. Le calendrier du téléphone reste intact.',
      },
      second: {
        title: 'Tout supprimer définitivement\u00a0?',
        message: 'C’est la dernière étape. Elle est irréversible.',
      },
    },
  },
};
