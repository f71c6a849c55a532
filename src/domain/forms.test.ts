import { aLine } from '@test/support/bills';
import { fieldErrors } from '@test/support/refusal';
import { buyerForm, correctionForm, lineForm, lineFormOf } from './bill-forms';
import { BLANK_COMPANY_FORM, companyForm, companyFormOf } from './company';
import { errorFromProblem } from './errors';
import { BLANK_ITEM_FORM, itemForm } from './product';

describe('the company form', () => {
  const named = { ...BLANK_COMPANY_FORM, name: 'Tea Corner' };
  const registered = { ...named, gstin: '29abcde1234f1zw', address: 'Mysuru', stateCode: '27' };

  test('needs only a name', () => {
    expect(fieldErrors(companyForm, BLANK_COMPANY_FORM)).toEqual({ name: 'required' });
    expect(companyForm.parse(named)).toMatchObject({
      scheme: 'unregistered',
      nextNumber: 1,
      roundToRupee: true,
    });
  });

  test('shows all its errors at once', () => {
    const typed = {
      ...registered,
      name: ' ',
      address: '',
      phone: '12',
      billPrefix: 'CN',
      nextNumber: '0',
      upiId: 'x',
    };
    expect(fieldErrors(companyForm, typed)).toEqual({
      name: 'required',
      address: 'addressRequired',
      phone: 'phoneInvalid',
      gstInclusiveDefault: 'gstModeRequired',
      billPrefix: 'prefixReserved',
      nextNumber: 'nextNumberInvalid',
      upiId: 'upiIdInvalid',
    });
  });

  test('asks for the address beside a wrong GSTIN too', () => {
    const typed = { ...named, gstin: '27', gstInclusiveDefault: true };
    expect(fieldErrors(companyForm, typed)).toEqual({ gstin: 'gstinInvalid', address: 'addressRequired' });
  });

  test('takes the state from the GSTIN, and asks a composition seller nothing about prices', () => {
    const company = companyForm.parse({ ...registered, composition: true });
    expect(company).toMatchObject({ gstin: '29ABCDE1234F1ZW', stateCode: '29', scheme: 'composition' });
  });

  test.each([named, { ...registered, composition: true }, { ...registered, gstInclusiveDefault: true }])(
    'saves unchanged when opened again (%#)',
    (typed) => {
      const saved = companyForm.parse(typed);
      expect(companyForm.parse(companyFormOf(saved))).toEqual(saved);
    },
  );

  test('still asks about prices when a GSTIN is added later', () => {
    const reopened = {
      ...companyFormOf(companyForm.parse(named)),
      gstin: registered.gstin,
      address: 'Mysuru',
    };
    expect(fieldErrors(companyForm, reopened)).toEqual({ gstInclusiveDefault: 'gstModeRequired' });
  });

  test('counts an emoji as one character, and names the limit', () => {
    expect(fieldErrors(companyForm, { ...named, name: '🍵'.repeat(80) })).toEqual({});
    const [issue] = companyForm.safeParse({ ...named, name: 'a'.repeat(81) }).error.issues;
    expect(errorFromProblem(issue.message)).toMatchObject({ code: 'tooLong', params: { max: 80 } });
  });
});

describe('the item and line forms', () => {
  test('keep “not chosen” apart from 0%', () => {
    const typed = { ...BLANK_ITEM_FORM, name: ' Masala  Tea', ratePaise: '₹15', unit: '' };
    expect(itemForm.parse(typed)).toMatchObject({
      name: 'Masala Tea',
      ratePaise: 1500,
      unit: 'pcs',
      gstBp: null,
    });
    expect(itemForm.parse({ ...typed, gstBp: 0 }).gstBp).toBe(0);
  });

  test('show all their errors at once', () => {
    expect(fieldErrors(itemForm, { ...BLANK_ITEM_FORM, ratePaise: '1', gstBp: 700 })).toEqual({
      name: 'required',
      gstBp: 'gstRateRequired',
    });
    const typed = { ...BLANK_ITEM_FORM, hsn: '1', measure: '0', discountBp: '101' };
    expect(fieldErrors(lineForm({ taxed: true, gstInclusive: false }), typed)).toEqual({
      ratePaise: 'required',
      hsn: 'hsnInvalid',
      measure: 'quantityInvalid',
      discountBp: 'percentInvalid',
    });
  });

  test('give back the line that they were opened with', () => {
    const line = aLine({
      qtyMilli: 1005,
      ratePaise: 125_050,
      discountBp: 1250,
      hsn: '0902',
      fixedInclusive: true,
    });
    expect({
      ...lineForm({ taxed: true, gstInclusive: false }).parse(lineFormOf(line)),
      productId: null,
    }).toEqual(line);
  });
});

test('every detail of a buyer is optional, and checked when given', () => {
  const blank = {
    customerName: '',
    customerPhone: '',
    customerGstin: '',
    customerAddress: '',
    placeOfSupply: null,
  };
  expect(buyerForm.parse(blank)).toEqual(blank);
  expect(fieldErrors(buyerForm, { ...blank, customerPhone: '12', customerGstin: '27' })).toEqual({
    customerPhone: 'phoneInvalid',
    customerGstin: 'gstinInvalid',
  });
});

test('a correction names the line whose code is wrong', () => {
  const typed = { customerGstin: '', codes: [{ hsn: '0902' }, { hsn: '9' }] };
  expect(fieldErrors(correctionForm, typed)).toEqual({ 'codes.1.hsn': 'hsnInvalid' });
});
