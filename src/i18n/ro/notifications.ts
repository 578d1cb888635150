export const notifications = {
  title: 'Notificări',
  markAllRead: 'Marchează-le pe toate ca citite',
  unread: 'Necitită',
  emptyTitle: 'Nicio notificare',
  empty: 'Te anunțăm aici despre încasări, facturi restante, proforme de facturat și mențiuni.',
  titles: {
    issue_fiscal: 'Emite factura pentru {{name}}',
    receipt: 'Încasare la {{name}}',
    overdue: 'Factura {{name}} este restantă',
    mention: '{{name}} te-a menționat',
  },
  outdated: { issue_fiscal: 'Rezolvată', receipt: 'Anulată', overdue: 'Rezolvată' },
};
