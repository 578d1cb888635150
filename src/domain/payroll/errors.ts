export type PayrollError =
  | 'attendanceOpen'
  | 'beforeTables'
  | 'certificatesOverlap'
  | 'closed'
  | 'holdsAttendance'
  | 'lawUnconfirmed'
  | 'notClosed'
  | 'overGross'
  | 'stale'
  | 'unfinished'
  | 'unresolved';
