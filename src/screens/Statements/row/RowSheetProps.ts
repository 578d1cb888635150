import type { BankRow, BankStatement } from '../../../domain/statements/statement';

export interface RowSheetProps {
  statement: BankStatement;
  row: BankRow;
  onClose(): void;
}
