-- Turns format 1's payments into entries and allocations. Format 1 corrected a payment by adding its opposite, and
-- moved money in fragments. Every bill's figures, every balance and each day's money must come out as they were.

create unique index old_bills_by_id on old_bills (id);
create index old_payments_by_receipt on old_payments (receiptId, billId);

-- A bill that was replaced gave all its money to its replacement, so its rows belong to the last bill of that line.
create table old_heirs as
with recursive replaced as (
  select distinct child.parentId as id, child.id as heir
  from old_payments as taken
  join old_bills as child on child.id = taken.billId
  where taken.reason = 'move' and exists (
    select 1 from old_payments as given where given.receiptId = taken.receiptId and given.billId = child.parentId)
), line (id, heir) as (
  select id, heir from replaced
  union select line.id, replaced.heir from line join replaced on replaced.id = line.heir
)
select id, heir from line where heir not in (select id from replaced);
create index old_heirs_by_id on old_heirs (id);

-- `act` joins a payment with the row that undid it. `movedFrom` is the bill from which an advance was kept.
create table old_rows as
select entry as serial, companyId, customerId, reason, means, amount, date, recordedAt, 0 as undone,
  iif(receiptId like 'undo-%', substr(receiptId, 6), receiptId) as act,
  ifnull((select heir from old_heirs where id = billId), billId) as billId,
  iif(reason = 'move' and billId is null, (
    select ifnull((select heir from old_heirs where id = other.billId), other.billId)
    from old_payments as other where other.receiptId = old_payments.receiptId and other.billId is not null), null) as movedFrom
from old_payments;
create unique index old_rows_by_serial on old_rows (serial);
create index old_rows_by_source on old_rows (movedFrom) where movedFrom is not null;

-- A payment that was undone stays, as a voided entry.
update old_rows set undone = pair.undoneAt
from (
  select act, billId, customerId, means, date, max(recordedAt) as undoneAt from old_rows where reason <> 'move'
  group by act, billId, customerId, means, date having count(*) > 1 and sum(amount) = 0) as pair
where reason <> 'move' and (old_rows.act, old_rows.means, old_rows.date) = (pair.act, pair.means, pair.date)
  and old_rows.billId is pair.billId and old_rows.customerId is pair.customerId;
delete from old_rows where undone and reason = 'reversal';

-- An advance that was kept from a bill is now simply what that bill does not need. Where the bill has since grown
-- or gone to another customer, that would change its figures, so there the two sides stay as entries.
delete from old_rows where reason = 'move' and ifnull(billId, movedFrom) in (
  select id from old_bills
  where id in (select movedFrom from old_rows) and owed = 0 and waived = 0 and settled = 0 and not exists (
    select 1 from old_rows as kept where kept.movedFrom = old_bills.id and kept.customerId is not old_bills.customerId));

-- The fragments that are left cancel out within a bill, a day and a method. Those that do not are added up with
-- the payments that they came from.
delete from old_rows where reason = 'move' and billId is not null and (billId, date, means) in (
  select billId, date, means from old_rows where reason = 'move' and billId is not null
  group by billId, date, means having sum(amount) = 0);

create table old_entries as
select min(serial) as serial, companyId, billId, customerId, means, date, sum(amount) as amount,
  min(recordedAt) as recordedAt, nullif(undone, 0) as voidedAt
from (
  select *, billId is not null and not undone
    and max(reason in ('move', 'reversal')) over (partition by billId, date, means) as pooled
  from old_rows where means <> 'waiver')
group by billId, date, means, iif(pooled, 0, serial) having sum(amount) <> 0;

insert into entries (serial, id, companyId, date, amount, method, note, purpose, partyId, billId, recordedAt, voidedAt)
select old.serial, 'format-1-' || old.serial, old.companyId, old.date, old.amount, old.means, '',
  iif(old.billId is null, 'account', 'bill'), iif(old.billId is null, old.customerId, bill.customerId), old.billId,
  old.recordedAt, old.voidedAt
from old_entries as old left join old_bills as bill on bill.id = old.billId order by old.serial;

-- A refund was saved at the same instant as the credit note that caused it.
update entries set creditNoteId = note.id
from (select id, parentId, customerId, issuedAt from old_bills where kind = 'creditNote') as note
where amount < 0 and recordedAt = note.issuedAt and iif(purpose = 'bill', billId = note.parentId, partyId = note.customerId);

-- A waiver becomes a settlement on the same dues, less whatever of it had lapsed.
create table old_waivers as
select * from (
  select waiver.serial, waiver.act, waiver.companyId, waiver.date, waiver.recordedAt,
    ifnull(waiver.customerId, bill.customerId) as partyId, ifnull(waiver.billId, waiver.customerId) as itemId,
    iif(waiver.billId is null, waiver.amount, min(waiver.amount,
      bill.waived - sum(waiver.amount) over (partition by waiver.billId order by waiver.serial) + waiver.amount)) as amount
  from old_rows as waiver left join old_bills as bill on bill.id = waiver.billId
  where waiver.reason = 'waiver' and not waiver.undone)
where amount > 0;

-- A settlement cannot exceed its due. Where a waiver did, the opening balance takes it in, and the balance holds.
create table old_excess as
select customers.id, sum(amount) as amount from customers join old_waivers on itemId = customers.id
group by customers.id having sum(amount) > opening - (
  select total(amount) from entries
  where partyId = customers.id and purpose = 'account' and amount < 0 and voidedAt is null);
update customers set opening = opening - old_excess.amount from old_excess where old_excess.id = customers.id;
delete from old_waivers where itemId in (select id from old_excess);

insert into entries (serial, id, companyId, date, amount, method, note, purpose, partyId, recordedAt)
select min(serial), 'format-1-' || min(serial), companyId, date, sum(amount), 'settlement', '', 'account', partyId, recordedAt
from old_waivers group by act, partyId;
insert into settled_dues (itemId, entryId, amount)
select itemId, 'format-1-' || min(serial) over (partition by act, partyId), amount from old_waivers;

-- "Waive the remaining" was saved at the same instant as its payment.
update entries set madeWithId = earlier.id
from (
  select serial, lag(iif(method <> 'settlement' and amount > 0, id, null))
    over (partition by partyId, recordedAt order by serial) as id
  from entries where purpose = 'account') as earlier
where method = 'settlement' and earlier.serial = entries.serial;

-- Every item of the ledger. `rest` is what it charges less its own money, and `had` what receipts had paid of it.
create table old_items as
select id, customerId as partyId, date, entry as serial, payLater as isDue, settled as had, waived as settlements, payable,
  payable - (select ifnull(sum(amount), 0) from entries where billId = bill.id and voidedAt is null) as rest
from (select *, iif(kind = 'bill' and status = 'final', grandTotal - credited, 0) as payable from old_bills) as bill
union all
select id, partyId, date, serial, 0, 0, 0, 0, -amount from entries
where purpose = 'account' and method <> 'settlement' and amount > 0 and voidedAt is null
union all
select id, id, date(createdAt / 1000, 'unixepoch', '+330 minutes'), 0, 1, 0,
  (select ifnull(sum(amount), 0) from settled_dues where itemId = customers.id), opening,
  opening - (select ifnull(sum(amount), 0) from entries
    where partyId = customers.id and purpose = 'account' and amount < 0 and voidedAt is null)
from customers;

-- Free money went first to the opening balance, then to the bills that it had paid, then to whatever is still due.
-- Both sides are laid end to end, and each overlap is an allocation.
create table old_money as
select id, partyId, -rest as amount, sum(-rest) over (partition by partyId order by serial > 0, date, serial, id) as reach
from old_items where rest < 0 and partyId is not null;
create index old_money_by_reach on old_money (partyId, reach);

insert into allocations (partyId, fromId, toId, amount)
select due.partyId, money.id, due.id, min(due.reach, money.reach) - max(due.reach - due.amount, money.reach - money.amount)
from (
  select id, partyId, amount, sum(amount) over (partition by partyId order by turn, date, serial) as reach
  from (
    select id, partyId, date, serial, 1 as turn, min(had, rest) as amount from old_items where isDue
    union all
    select id, partyId, date, serial, iif(serial = 0, 0, 2), rest - had - settlements from old_items where isDue)
  where amount > 0) as due
cross join old_money as money on money.partyId = due.partyId and money.reach > due.reach - due.amount
  and money.reach <= ifnull((select min(reach) from old_money where partyId = due.partyId and reach >= due.reach), due.reach)
order by due.partyId, due.reach, money.reach;

-- The caches.
create table old_positions as
select id, partyId, date, serial, isDue, payable, received, rest, iif(isDue, min(settlements, max(rest, 0)), 0) as settled
from (
  select id, partyId, date, serial, isDue, payable, settlements, received,
    rest - received + (select ifnull(sum(amount), 0) from allocations where fromId = item.id) as rest
  from (select *, (select ifnull(sum(amount), 0) from allocations where toId = old_items.id) as received from old_items) as item);

update bills set
  paid = payable - max(rest, 0),
  settled = item.settled,
  owed = max(rest, 0) - item.settled,
  paidBy = iif(received > 0 or payable <= max(rest, 0), '[]', (
    select json_group_array(value) from json_each('["cash","upi"]')
    where exists (select 1 from entries where billId = bills.id and method = value and amount > 0 and voidedAt is null)))
from old_positions as item where item.id = bills.id;

insert into open_items (id, partyId, date, serial, amount)
select * from (select id, partyId, date, serial, iif(isDue, rest - settled, min(rest, 0)) as amount from old_positions)
where partyId is not null and amount <> 0;

update customers set
  balance = (select ifnull(sum(amount), 0) from open_items where partyId = customers.id),
  dueSince = (select min(date) from open_items where partyId = customers.id and amount > 0);
delete from receivables;
insert into receivables (companyId, total) select companyId, sum(max(balance, 0)) from customers group by companyId;
insert into cash_days (companyId, date, cashIn, cashOut)
select companyId, date, sum(max(amount, 0)), sum(max(-amount, 0)) from entries
where method = 'cash' and voidedAt is null group by companyId, date;

-- Earlier versions of bills, and a form that was left open, are stored as JSON under the names of their day.
update revisions set bill = json_remove(
  json_set(bill,
    '$.businessId', bill ->> 'companyId',
    '$.serial', bill ->> 'entry',
    '$.paid', (bill ->> 'paidCash') + (bill ->> 'paidUpi') + (bill ->> 'settled'),
    '$.paidBy', json('[]'),
    '$.settled', bill ->> 'waived',
    '$.tabBalance', null),
  '$.companyId', '$.entry', '$.paidCash', '$.paidUpi', '$.waived');
update settings set interruptedForm = json_remove(
  json_set(interruptedForm, '$.businessId', interruptedForm ->> 'companyId'), '$.companyId')
where interruptedForm is not null;

-- Format 1 kept no log of changes. This one is made of the rows that it only ever added, so an older backup of the
-- same books gives the same log, as far as it goes.
insert into changes (id, at, act, subject, paise)
select id, at, act, subject, paise from (
  select id, createdAt as at, 0 as turn, 'business' as act, '' as subject, null as paise from companies
  union all select id, issuedAt, 1, 'saved', number, null from old_bills
  union all select billId || ' ' || revision, replacedAt, 2, 'edited', bill ->> 'number', null from revisions
  union all
  select receiptId, recordedAt, 3,
    case reason when 'waiver' then 'settlement' when 'reversal' then 'entryCorrected' else reason end, '', abs(sum(amount))
  from old_payments where reason <> 'move' group by receiptId)
order by at, turn, id;
update settings set changesBackedUp = (
  select ifnull(min(serial) - 1, (select count(*) from changes)) from changes
  where at > lastBackupAt or id in (select id from old_bills where entry > (select lastBackupEntry from old_settings)))
where lastBackupAt is not null;

-- A bill now keeps its look and its language. Format 1 had one look, and printed in the business's language, or else
-- the app's. Where that was the phone's, which is not stored, the app fills it in.
update bills set language = ifnull(
  (select billLanguage from companies where id = bills.companyId), (select language from settings));
update revisions set bill = json_set(bill, '$.layout', 'standard', '$.colour', 'green',
  '$.language', (select language from bills where id = revisions.billId));

-- Format 1 kept one file for Undo.
update settings set
  keptCopies = iif(lastImport ->> 'replacedData', json_array(json_object(
    'file', lastImport ->> 'keptIn', 'at', lastImport ->> 'at', 'by', 'import', 'lastChange', null)), '[]'),
  lastImport = json_set(json_remove(lastImport, '$.keptIn', '$.lastEntry'), '$.madeAt', null)
where lastImport is not null;

-- It also kept every logo and signature, even those that no document prints.
delete from sellers where (companyId, version) in (
  select companyId, version from sellers
  except select id, sellerVersion from companies
  except select companyId, sellerVersion from bills
  except select bill ->> 'businessId', bill ->> 'sellerVersion' from revisions);
delete from images where id in (
  select id from images
  except select logoImageId from sellers
  except select signatureImageId from sellers
  except select qrImageId from companies);

drop table old_heirs;
drop table old_rows;
drop table old_entries;
drop table old_waivers;
drop table old_excess;
drop table old_items;
drop table old_money;
drop table old_positions;

-- A draft without a place of supply meant the seller's state, and now means that of the buyer's GSTIN. Where those
-- differ, the owner chose the seller's, unless the business has since moved from the buyer's state.
update drafts set draft = json_set(draft, '$.placeOfSupply', seller.stateCode)
from companies join sellers as seller on seller.companyId = companies.id and seller.version = companies.sellerVersion
where companies.id = drafts.companyId and seller.gstin <> '' and iif(json_valid(draft),
  draft ->> 'placeOfSupply' is null and draft ->> 'customerGstin' <> '' and not exists (
    select 1 from sellers where companyId = companies.id and stateCode = substr(draft ->> 'customerGstin', 1, 2)), 0);

-- A draft that bills an estimate or replaces a bill now names the version that it copied. Its id starts with the
-- time when it was begun.
update drafts set draft = json_set(draft, '$.parentRevision', (
  select count(*) from revisions
  where billId = draft ->> 'parentId' and printf('%012x', replacedAt) <= replace(substr(drafts.id, 1, 13), '-', '')))
where iif(json_valid(draft), draft ->> 'parentId' is not null, 0) and id not in (select id from bills);

-- Drafts and earlier versions gain an order, an SEZ buyer, the seller's terms, and a line's note and rupee discount.
update drafts set draft = json_set(draft,
  '$.poNumber', '', '$.creditDays', null, '$.shipTo', '', '$.sez', json('false'), '$.lines', json((
    select json_group_array(json(iif(type = 'object',
      json_set(value, '$.discountPaise', 0, '$.note', '', '$.isCharge', json('false')), 'null')))
    from json_each(draft, '$.lines'))))
where iif(json_valid(draft), json_type(draft, '$.lines') = 'array', 0);
update revisions set bill = json_set(bill,
  '$.poNumber', '', '$.creditDays', null, '$.shipTo', '', '$.sez', json('false'), '$.seller.terms', '', '$.lines', json((
    select json_group_array(json(iif(type = 'object',
      json_set(value, '$.discountPaise', 0, '$.note', '', '$.isCharge', json('false')), 'null')))
    from json_each(bill, '$.lines'))))
where iif(json_valid(bill), json_type(bill, '$.lines') = 'array', 0);

-- A line in grams, of a product that is kept by the kg, now says how much of the product that is. So do litres.
with sizes (unit, sort, size) as (
  select value, 'g', 1 from json_each('["g","gm","gms","gram","grams"]')
  union all select value, 'g', 1000 from json_each('["kg","kgs","kilo"]')
  union all select 'ml', 'ml', 1
  union all select value, 'ml', 1000 from json_each('["l","ltr","litre","liter"]'))
update bill_lines set packMilli = 1000 * sold.size / kept.size
from products, sizes as sold, sizes as kept
where products.id = bill_lines.productId and sold.unit = lower(bill_lines.unit) and kept.unit = lower(products.unit)
  and sold.sort = kept.sort and sold.size <> kept.size;

-- A bill is now also found by its customer's name without punctuation, its phone and its items. SQLite cannot make a
-- search key of other than ASCII, so an item takes its product's key, or failing that loses its case and its nuktas.
update bills set search = search
  || iif(named.key glob '*[''’.-]*', ' ' || replace(replace(replace(replace(named.key, '''', ''), '’', ''), '.', ''), '-', ''), '')
  || char(10) || customerPhone || ' ' || replace(replace(replace(replace(replace((
    select ifnull(group_concat(ifnull(product.search, replace(lower(line.name), char(2364), '')), ' '), '')
    from bill_lines as line left join products as product on product.id = line.productId and product.name = line.name
    where line.billId = bills.id), '''', ''), '’', ''), '-', ' '), '(', ' '), '/', ' ')
from (
  select bill.id, lower(coalesce(nullif(bill.customerName, ''), customer.name, '')) as key
  from bills as bill left join customers as customer on customer.id = bill.customerId) as named
where named.id = bills.id;
