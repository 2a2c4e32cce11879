import { books } from '@rollbook/contract/books';
import { BILLS_TOPIC, payments } from '@rollbook/contract/payments';
import { countSelected } from '#features/members';
import { onRecord, read, topic, write } from '#platform';
import { handlesBills, keepsTheBooks } from './access';
import { closeBooks, saveSettings } from './books';
import { checkKeys, checkSavedKeys, connectGateway, disconnectGateway, getSettings } from './cards/gateway';
import { dismissStray, listStrays } from './cards/strays';
import { creditBill, waiveBill } from './commands/forgive';
import { billingMany, checkDueDate, raiseOneOff } from './commands/raise-one-off';
import { recordPayment, reversePayment } from './commands/record-payment';
import { refundPayment } from './commands/refund';
import { countReminders, remindMany, remindOne } from './commands/remind';
import { getBill } from './detail';
import { downloadDocument } from './documents/render';
import { exportBills, exportDebts, exportMovements } from './exports';
import { findPayers, getChoices, listBills, listOwnBills } from './list';
import { getAgeing, listDebts } from './reports/ageing';
import { downloadJournal } from './reports/journal';
import { listMovements, listTakings } from './reports/takings';

export const routes = [
  read(payments.list, onRecord, listBills),
  read(payments.mine, onRecord, listOwnBills),
  read(payments.get, onRecord, getBill),
  read(payments.pdf, onRecord, downloadDocument),

  read(payments.export, handlesBills, exportBills),
  read(payments.choices, handlesBills, getChoices),
  read(payments.payers, handlesBills, findPayers),
  read(payments.countPayers, handlesBills, async (ctx, { selection }) => ({
    count: await countSelected(ctx, selection, 'finance'),
  })),
  write(payments.raise, handlesBills, raiseOneOff),
  write(payments.raiseMany, handlesBills, (tx, { selection, ...bill }) => {
    checkDueDate(tx, bill);
    return billingMany.start(tx, `Bill for ${bill.lines[0]?.description ?? ''}`, selection, bill);
  }),
  write(payments.record, handlesBills, recordPayment),
  write(payments.remind, handlesBills, remindOne),
  read(payments.countReminders, handlesBills, countReminders),
  write(payments.remindMany, handlesBills, remindMany),
  write(payments.waive, handlesBills, waiveBill),
  write(payments.credit, handlesBills, creditBill),
  write(payments.refund, handlesBills, refundPayment),
  write(payments.reverse, handlesBills, reversePayment),

  read(books.settings, keepsTheBooks, getSettings),
  write(books.saveSettings, keepsTheBooks, saveSettings),
  write(books.connectGateway, keepsTheBooks, { prepare: checkKeys, run: connectGateway }),
  read(books.checkGateway, keepsTheBooks, checkSavedKeys),
  write(books.disconnectGateway, keepsTheBooks, disconnectGateway),
  write(books.close, keepsTheBooks, closeBooks),
  read(books.ageing, keepsTheBooks, getAgeing),
  read(books.debts, keepsTheBooks, listDebts),
  read(books.takings, keepsTheBooks, listTakings),
  read(books.movements, keepsTheBooks, listMovements),
  read(books.exportDebts, keepsTheBooks, exportDebts),
  read(books.exportMovements, keepsTheBooks, exportMovements),
  read(books.journal, keepsTheBooks, downloadJournal),
  read(books.strays, keepsTheBooks, listStrays),
  write(books.dismissStray, keepsTheBooks, dismissStray),
];

export const topics = [topic(BILLS_TOPIC, handlesBills)];
