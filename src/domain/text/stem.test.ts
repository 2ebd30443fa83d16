import { stemOf } from './stem';

test.each([
  'поставка поставки поставок поставками',
  'кредит кредита кредитов',
  'иванов иванова иванову ивановым',
  'время времени',
  'образец образца образцы',
  'новый новая новой новые',
  'договор договора договоров договором',
  'материал материалы материалов',
  'акт акта акты актов',
  'отчет отчета отчеты',
  'lease leases leased leasing',
  'policy policies',
  'tax taxes',
  'bid bids',
])('%s share a stem', words => {
  expect(new Set(words.split(' ').map(stemOf)).size).toBe(1);
});

test.each(['срок срк', 'приказ прием', 'договор долг', 'news new'])(
  '%s do not',
  words => {
    expect(new Set(words.split(' ').map(stemOf)).size).toBe(2);
  },
);
