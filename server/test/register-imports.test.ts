import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { readExport } from '../src/pos/files/read-export';
import { startImport } from '../src/services/check-import';
import {
  fixture,
  longFile,
  REGISTER_SETTINGS,
  sendSquare,
  sendToast,
  squareNotice,
  toastCheck,
  toastNotice,
  upload,
  usd,
} from './support/register';
import { sharedData } from './support/shared-data';
import { atOnce, startVenue } from './support/venue';

async function setUp() {
  const venue = await startVenue(REGISTER_SETTINGS);
  const [member, manager] = [await venue.member(), await venue.member({ role: 'manager' })];
  const { read } = venue.ctx.db;
  return {
    venue,
    member,
    manager,
    load: async (file: string) => (await upload(manager, file)).body.report,
    latest: async () => (await manager.get('/manage/register/imports/latest')).body.latest,
    claim: async (number: string, totalCents: number, visitDate?: string) =>
      (await member.claim({ number, totalCents }, { visitDate })).body,
    numbered: (number: string) =>
      read.selectFrom('checks').selectAll().where('number', '=', number).orderBy('id').execute(),
    reviews: async () =>
      (await read.selectFrom('claims').select('review').execute()).map(({ review }) => review),
  };
}

const payments = fixture('toast-payments');
const plain = (...rows: string[]) => ['check number,closed at,total,status', ...rows].join('\n');

test('an import reports what it did, settles waiting claims, and is harmless twice', async () => {
  const { member, manager, load, claim, latest } = await setUp();
  expect(await latest()).toBeNull();
  expect((await claim('12', 5550, '2027-03-02')).status).toBe('pending');
  expect((await upload(member, payments)).status).toBe(403);

  const { body } = await upload(manager, payments, '?fileName=March.csv');
  expect(body).toMatchObject({ status: 'done', fileName: 'March.csv', managerName: manager.name });
  expect(body.report).toEqual({
    source: 'file:toast-payments',
    ...{ added: 4, updated: 0, unchanged: 0, closed: 3, open: 0, voided: 1 },
    ...{ totalCents: 145_952, refundedCents: 4900 },
    days: { first: '2027-03-02', last: '2027-03-02' },
    skipped: 1,
    skips: [{ row: 8, reason: expect.any(String) }],
  });
  expect(await latest()).toEqual(body);
  expect((await member.me()).balance).toBe(565);

  expect(await load(payments)).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
  expect((await member.me()).balance).toBe(565);
});

test('a refused file changes nothing, even where its fault is in the last row', async () => {
  const { manager, latest, numbered } = await setUp();
  const doubtful = `${longFile(600)}\n601,02/03/2027 19:00,1.00`;
  expect(await upload(manager, doubtful)).toMatchObject({
    status: 400,
    body: { code: 'ambiguous_dates' },
  });
  expect((await manager.post('/manage/register/imports')).body.message).toBe('The file is empty.');
  expect([await latest(), await numbered('1')]).toEqual([null, []]);
  expect((await upload(manager, doubtful, '?dateOrder=day-first')).body.report.added).toBe(601);
});

test('a file over the limit is refused before it is read', async () => {
  const { venue, manager } = await setUp();
  const answer = await venue.app.inject({
    method: 'POST',
    url: '/manage/register/imports',
    headers: { authorization: `Bearer ${manager.token}`, 'content-length': String(2 ** 26 + 1) },
  });
  expect([answer.statusCode, answer.json().message]).toEqual([413, expect.stringMatching(/64 MB/)]);
});

test('a long import answers while it runs, and claims are served meanwhile', async () => {
  const { venue, manager, claim, latest } = await setUp();
  const check = await venue.ringUp({ number: 'LIVE' });
  const answers = await atOnce(2, () => upload(manager, longFile(5000)));
  const [{ body }, second] = answers.sort((a, b) => a.status - b.status);
  expect(second.body.code).toBe('import_running');
  expect(body).toMatchObject({ status: 'running', total: 5000, report: null });
  expect((await claim(check.number, check.totalCents)).status).toBe('credited');
  await expect
    .poll(latest, { timeout: 25_000 })
    .toMatchObject({ status: 'done', saved: 5000, report: { added: 5000, totalCents: 5_000_000 } });
});

test('an import that is stopped says so, and the same file finishes it', async () => {
  const { venue, load, latest } = await setUp();
  const file = await readExport(Buffer.from(longFile(1100)), venue.ctx.time);
  const stopped = { fileName: 'long.csv', signal: AbortSignal.abort() };
  await expect((await startImport(venue.ctx, file, stopped)).finished).rejects.toThrow();
  expect((await latest()).status).toBe('interrupted');

  // A process that is killed cannot say so itself.
  await venue.ctx.db.write((tx) =>
    tx.updateTable('checkImports').set({ status: 'running' }).execute(),
  );
  await venue.advance(61_000);
  expect((await latest()).status).toBe('interrupted');
  await load(longFile(1100));
  await expect
    .poll(latest, { timeout: 25_000 })
    .toMatchObject({ report: { added: 100, unchanged: 1000 } });
});

test("an undated claim is not judged on an earlier day's check in the same file", async () => {
  const { venue, member, load, claim } = await setUp();
  await claim('42', 4820);
  await load(plain('42,2027-02-26 13:15,7.50', '42,2027-03-02 19:05,48.20'));
  expect((await member.me()).balance).toBe(492);
  expect(await venue.ctx.db.read.selectFrom('misses').selectAll().execute()).toEqual([]);
});

describe('one check by several ways', () => {
  const orderTotals = 'Order #,Opened,Amount,Tax\n11,3/2/27 6:10 PM,80.00,6.60';

  test.each(['first', 'last'])('is claimed once, with the live notice %s', async (when) => {
    const { venue, load, claim, numbered } = await setUp();
    const ways = [
      () => sendToast(venue, toastNotice()),
      () => load(payments),
      () => load(fixture('toast-orders')),
      () => load(plain('011,2027-03-02 19:05,48.20')),
      () => load('check id,check number,closed at,total\nx,11,2027-03-02,48.20'),
    ];
    const outcomes = [];
    for (const arrive of when === 'first' ? ways : ways.reverse()) {
      await arrive();
      outcomes.push((await claim('11', 4820, '2027-03-02')).status);
    }
    expect(outcomes).toEqual(['credited', ...Array(4).fill('rejected')]);
    expect(await numbered('11')).toHaveLength(1);
  });

  test.each(['2027-03-03 04:30', '2027-03-03'])('is known past 4 am as %s', async (closedAt) => {
    const { venue, load, numbered } = await setUp();
    const late = toastCheck({ paidDate: '2027-03-03T09:30:20.000+0000' });
    await sendToast(venue, toastNotice([late], { timestamp: '2027-03-03T09:30:21.000Z' }));
    await load(plain(`11,${closedAt},48.20`));
    expect(await numbered('11')).toMatchObject([{ businessDay: '2027-03-02' }]);
  });

  describe.each([
    ['a plain file', (closedAt: string) => plain(`11,${closedAt},48.20`)],
    ['Order Details', (opened: string) => `Order #,Opened,Amount,Tax\n11,${opened},44.50,3.70`],
  ])('in %s that is saved with and without times', (_, file) => {
    test.each([
      ['2027-03-02', '2027-03-02 01:30'],
      ['2027-03-02 01:30', '2027-03-02'],
    ])('is one check from %s and %s, and frees its number for that evening', async (...saved) => {
      const { load, claim, numbered } = await setUp();
      const outcomes = [];
      for (const when of [...saved, ...saved]) {
        await load(file(when));
        outcomes.push((await claim('11', 4820, '2027-03-02')).status);
      }
      expect(outcomes).toEqual(['credited', 'rejected', 'rejected', 'rejected']);
      await load(file('2027-03-02 19:05'));
      expect(await numbered('11')).toMatchObject([
        { businessDay: '2027-03-01' },
        { businessDay: '2027-03-02' },
      ]);
    });
  });

  test("is not overwritten by the next day's check when it closed past 4 am", async () => {
    const { load, numbered } = await setUp();
    await load(
      'check number,opened at,closed at,total\n11,2027-03-01 23:00,2027-03-02 04:30,48.20',
    );
    await load(plain('11,2027-03-02 19:05,9.00'));
    expect(await numbered('11')).toMatchObject([{ totalCents: 4820 }, { totalCents: 900 }]);
  });

  test.each(['first', 'last'])('is known days after it was opened, live %s', async (when) => {
    const { venue, load, numbered } = await setUp();
    const ways = [
      () => sendToast(venue, toastNotice(undefined, { openedDate: '2027-02-26T18:00:00.000Z' })),
      () => load(plain('11,2027-03-02 19:05,48.20')),
    ];
    for (const arrive of when === 'first' ? ways : ways.reverse()) await arrive();
    expect(await numbered('11')).toMatchObject([{ totalCents: 4820, closedDay: '2027-03-02' }]);
  });

  test("shares a file with the next day's check when it closed past 4 am", async () => {
    const { load } = await setUp();
    const file = `check number,opened at,closed at,total
11,2027-03-01 23:00,2027-03-02 04:30,48.20
11,2027-03-02 18:00,2027-03-02 19:05,9.00`;
    expect(await load(file)).toMatchObject({ added: 2, skipped: 0 });
    expect(await load(file)).toMatchObject({ unchanged: 2 });
  });

  test('keeps its total when a row without a time has its number', async () => {
    const { venue, load, numbered } = await setUp();
    const morning = toastCheck({ paidDate: '2027-03-02T16:00:00.000Z' });
    const order = { openedDate: '2027-03-02T15:00:00.000Z', timestamp: morning.paidDate };
    await sendToast(venue, toastNotice([morning], order));
    await load(plain('11,2027-03-02,9.00'));
    expect(await numbered('11')).toMatchObject([{ totalCents: 4820 }]);
  });

  describe('for an order with a deposit', () => {
    const paid = (row: string) =>
      `Check Id,Check #,Order Date,Status,Payment Id,Paid Date,Amount\nc,11,3/2/27 6:10 PM,CAPTURED,${row}`;
    const order = (row: string) => `Order #,Checks,Opened,Amount,Tax,Paid\n11,11,${row}`;
    const files = {
      deposit: paid('p1,2/26/27 1:00 PM,20.00'),
      balance: paid('p2,3/2/27 7:05 PM,28.20'),
      prepaid: paid('p1,2/26/27 1:00 PM,48.20'),
      order: order('3/2/27 6:10 PM,44.50,3.70,3/2/27 7:05 PM'),
      unpaid: order('3/2/27 6:10 PM,44.50,3.70,'),
      another: order('2/26/27 5:00 PM,9.00,0.00,2/26/27 6:00 PM'),
    };
    const notices = {
      open: toastNotice([toastCheck({ paymentStatus: 'OPEN' })], {
        timestamp: '2027-02-26T18:00:20.000Z',
      }),
      closed: toastNotice(),
    };

    test.each([
      ['open deposit', ['open 4820']],
      ['deposit open', ['open 4820']],
      ['open deposit closed balance', ['closed 4820']],
      ['deposit closed balance', ['closed 4820']],
      ['deposit order balance', ['closed 4820']],
      ['order deposit balance', ['closed 4820']],
      ['balance order', ['closed 4820']],
      ['unpaid prepaid', ['closed 4820']],
      ['prepaid unpaid', ['closed 4820']],
      ['deposit another balance', ['closed 4820', 'closed 900']],
      ['another deposit balance', ['closed 900', 'closed 4820']],
    ])('is whole after: %s', async (ways, expected) => {
      const { venue, load, numbered } = await setUp();
      for (const way of ways.split(' ')) {
        await (way in files ? load(files[way]) : sendToast(venue, notices[way]));
      }
      const checks = await numbered('11');
      expect(checks.map(({ status, totalCents }) => `${status} ${totalCents}`)).toEqual(expected);
    });

    test('is found on its day however early the deposit was', async () => {
      const { load, claim } = await setUp();
      await load(files.deposit.replace('2/26/27', '12/14/26'));
      await load(files.balance);
      expect((await claim('11', 4820, '2027-03-02')).status).toBe('credited');
    });

    test('takes a smaller total that was paid later', async () => {
      const { load, numbered } = await setUp();
      await load(files.order);
      await load(paid('p3,3/2/27 8:00 PM,40.00'));
      expect(await numbered('11')).toMatchObject([{ totalCents: 4000 }]);
    });
  });

  test('is paired with its own row where a number came twice that day', async () => {
    const { venue, load, numbered } = await setUp();
    await sendToast(venue, toastNotice());
    const rows = 'a,11,2027-03-02 22:00,9.00\nb,11,2027-03-02 19:05,48.20';
    await load(`check id,check number,closed at,total\n${rows}`);
    expect(await numbered('11')).toMatchObject([{ totalCents: 4820 }, { totalCents: 900 }]);
  });

  test('is closed by the file when its last notice was lost', async () => {
    const { venue, member, load, claim } = await setUp();
    const open = toastNotice([toastCheck({ paymentStatus: 'OPEN' })]);
    await sendToast(venue, open);
    await claim('11', 4820);
    await load(payments);
    expect((await member.me()).balance).toBe(492);
    expect((await sendToast(venue, open)).body.unchanged).toBe(1);
  });

  test('never takes the total of its whole order, or of one of its cards', async () => {
    const { venue, load, numbered } = await setUp();
    await load(orderTotals);
    await sendToast(venue, toastNotice());
    await load(orderTotals.replace('6:10 PM', '9:00 PM'));
    await load(payments.replace('48.20,9.00', '20.00,9.00'));
    expect(await numbered('11')).toMatchObject([{ totalCents: 4820 }]);
  });

  test("is one Square payment, by id, and a split sale's row adds nothing", async () => {
    const { venue, load, numbered } = await setUp();
    await sendSquare(venue, squareNotice());
    await sendSquare(venue, squareNotice({ id: 'Lm4Ninvented03', amount_money: usd(2500) }));
    await sendSquare(venue, squareNotice({ id: '7kP2another', amount_money: usd(300) }));
    await load(fixture('square-transactions'));
    expect(await numbered('BXYZ')).toMatchObject([{ totalCents: 4000, refundedCents: 1000 }]);
    expect(await numbered('LM4N')).toMatchObject([{ totalCents: 2500 }]);
    expect(await numbered('7KP2')).toMatchObject([{ totalCents: 300 }, { totalCents: 114_900 }]);
  });
});

describe('a later export', () => {
  const tipAdjusted = toastNotice(undefined, { timestamp: '2027-03-03T04:00:00.000Z' });

  test('brings a refund that no notice did, and the old file does not undo it', async () => {
    const { venue, member, load, claim, reviews } = await setUp();
    await sendToast(venue, tipAdjusted);
    await claim('11', 4820);
    await load(payments.replace('57.20,NONE,,', '57.20,PARTIAL,20.00,4.00'));
    expect((await load(payments)).updated).toBe(0);
    expect(await member.me()).toMatchObject({ spend90dCents: 2820, balance: 492 });
    expect(await reviews()).toEqual(['refunded']);
  });

  test('brings a void that no notice did, and nothing older undoes it', async () => {
    const { venue, load, numbered } = await setUp();
    await sendToast(venue, tipAdjusted);
    expect((await load(plain('11,2027-03-02 19:05,48.20,voided'))).updated).toBe(1);
    await load(plain('11,2027-03-02 19:05,48.20,closed'));
    await sendToast(venue, tipAdjusted);
    expect(await numbered('11')).toMatchObject([{ status: 'voided' }]);
  });

  test('follows a Toast payment that is voided and then paid again', async () => {
    const { load, numbered } = await setUp();
    const header = 'Check Id,Check #,Paid Date,Amount,Status,Void Date\n';
    const paid = `${header}c,5,3/2/27 7:00 PM,10.00,CAPTURED,`;
    const voided = `${header}c,5,3/2/27 7:00 PM,10.00,VOIDED,3/2/27 8:00 PM`;
    const repaid = `${voided}\nc,5,3/2/27 9:00 PM,12.00,CAPTURED,`;
    const states = [];
    for (const file of [paid, voided, paid, repaid, voided, paid]) {
      await load(file);
      states.push(...(await numbered('5')).map((check) => `${check.status} ${check.totalCents}`));
    }
    expect(states).toEqual([
      ...['closed 1000', 'voided 1000', 'voided 1000'],
      ...['closed 1200', 'closed 1200', 'closed 1200'],
    ]);
  });

  describe("of a Toast check's payments", () => {
    const file = (...rows: string[]) =>
      ['Check Id,Check #,Payment Id,Paid Date,Amount,Status,Refund Amount']
        .concat(rows.map((row) => `c,5,${row}`))
        .join('\n');
    const deposit = 'p1,2/26/27 1:00 PM,100.00,CAPTURED,';
    const balance = 'p2,3/2/27 7:00 PM,48.20,CAPTURED,';

    async function totalsAfter(...files: string[]) {
      const { load, numbered } = await setUp();
      const totals = [];
      for (const text of files) {
        await load(text);
        totals.push(...(await numbered('5')).map((c) => c.totalCents - c.refundedCents));
      }
      return totals;
    }

    test('adds to those of other days, in any order and however often', async () => {
      const [first, second, both] = [file(deposit), file(balance), file(deposit, balance)];
      expect(await totalsAfter(first, second, first, both)).toEqual([
        10_000, 14_820, 14_820, 14_820,
      ]);
      expect(await totalsAfter(second, first, second)).toEqual([4820, 14_820, 14_820]);
    });

    test('voids or refunds one of them for good', async () => {
      const both = file(deposit, balance);
      const voided = file(deposit.replace('CAPTURED', 'VOIDED'));
      expect(await totalsAfter(both, voided, both)).toEqual([14_820, 4820, 4820]);
      const refunded = await totalsAfter(file(`${deposit}10.00`), file(`${balance}5.00`), both);
      expect(refunded).toEqual([9000, 13_320, 13_320]);
    });

    test('drops one that was moved to another check, and no other', async () => {
      const another = 'p3,3/2/27 8:00 PM,40.00,CAPTURED,';
      expect(await totalsAfter(file(deposit, balance), file(another))).toEqual([14_820, 14_000]);
      expect(await totalsAfter(file(balance, another), file(balance))).toEqual([8820, 8820]);
    });

    test('are remembered past a file without their ids', async () => {
      const files = [file(deposit, balance), file(deposit.replace('p1', '')), file(balance)];
      expect(await totalsAfter(...files)).toEqual(Array(3).fill(14_820));
    });

    test('never counts one twice for another date or a missing id', async () => {
      const misdated = file(balance.replace('3/2/27', '2/3/27'));
      const withoutId = file(balance.replace('p2', ''));
      expect(await totalsAfter(misdated, file(balance), withoutId, file(balance))).toEqual(
        Array(4).fill(4820),
      );
    });
  });

  test("adds up Square's refunds across files, in any order", async () => {
    const { member, load, claim, numbered } = await setUp();
    const file = (row: string) => `Date,Time,Payment ID,Tip,Total Collected,Event Type\n${row}`;
    const sale = file('2027-03-01,18:00:00,bXyZ1,$8.00,$48.00,Payment');
    const early = file('2027-03-02,12:00:30,bXyZ1,$0.00,-$5.00,Refund');
    await claim('bXyZ', 4000);

    expect((await load(early)).skips[0].reason).toMatch(/not here yet/);
    await load(sale);
    expect((await member.me()).balance).toBe(360);
    const late = file('2027-03-03,12:00:00,bXyZ1,-$1.00,-$11.00,Refund');
    expect(await load(late)).toMatchObject({ updated: 1, skipped: 0 });
    for (const again of [early.replace(':30', ''), late, sale]) await load(again);
    expect(await numbered('BXYZ')).toMatchObject([{ tipCents: 800, refundedCents: 1500 }]);
    expect((await member.me()).spend90dCents).toBe(2500);
  });
});

const samples = sharedData('pos-exports');

describe.runIf(samples)('real exports', () => {
  const report = (expected: object) => ({ report: expected });
  const naming = (words: string) => ({ message: expect.stringContaining(words) });
  const skips = (...rows: number[]) => rows.map((row) => ({ row }));

  test.each([
    ['toast_PaymentDetails_nightly', report({ added: 34, closed: 34, totalCents: 38_140 })],
    ['toast_PaymentDetails_web', report({ closed: 203, totalCents: 682_684, skipped: 0 })],
    ['toast_OrderDetails_nightly', report({ added: 31, skips: skips(2, 16) })],
    ['toast_OrderDetails_web_12col', report({ added: 194, totalCents: 437_165 })],
    ['toast_CheckDetails_nightly', naming('Payment Details')],
    ['square_transactions_2025_header_only', report({ source: 'file:square', added: 0 })],
    ['square_transactions_2018_resaved', report({ added: 0, skips: skips(2, 3, 4, 5) })],
    ['square_items_2026', naming('Transactions')],
    ['clover_orders_readme_2rows', report({ closed: 2, totalCents: 6712 })],
  ])('%s', async (name, expected) => {
    const { manager, numbered } = await setUp();
    const { body } = await upload(manager, readFileSync(join(samples!, `${name}.csv`)));
    expect(body).toMatchObject(expected);
    if (name !== 'toast_PaymentDetails_web') return;
    const paidTwice = (await numbered('49')).find((check) => check.businessDay === '2025-10-03');
    expect(paidTwice?.totalCents).toBe(4241);
  });
});
