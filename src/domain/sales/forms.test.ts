import { errorFromProblem } from '@/domain/base/errors';
import { BLANK_BUSINESS_FORM, businessForm, businessFormOf } from '@/domain/business/business-form';
import { BLANK_ITEM_FORM, itemForm } from '@/domain/products/product-form';
import { aLine } from '@test/support/bills';
import { fieldErrors } from '@test/support/refusal';
import { blankLineForm, buyerForm, correctionForm, lineForm, lineFormOf } from './bill-forms';

describe('the business form', () => {
  const named = { ...BLANK_BUSINESS_FORM, name: 'Tea Corner' };
  const registered = { ...named, gstin: '29abcde1234f1zw', address: 'Mysuru', stateCode: '27' };

  test('needs only a name', () => {
    expect(fieldErrors(businessForm, BLANK_BUSINESS_FORM)).toEqual({ name: 'required' });
    expect(businessForm.parse(named)).toMatchObject({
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
      billPrefix: 'T-C',
      nextNumber: '0',
      upiId: 'x',
    };
    expect(fieldErrors(businessForm, typed)).toEqual({
      name: 'required',
      address: 'addressRequired',
      phone: 'phoneInvalid',
      gstInclusiveDefault: 'gstModeRequired',
      billPrefix: 'prefixInvalid',
      nextNumber: 'nextNumberInvalid',
      upiId: 'upiIdInvalid',
    });
  });

  test('asks for the address beside a wrong GSTIN too', () => {
    const typed = { ...named, gstin: '27', gstInclusiveDefault: true };
    expect(fieldErrors(businessForm, typed)).toEqual({ gstin: 'gstinInvalid', address: 'addressRequired' });
  });

  test('takes the state from the GSTIN, and asks a composition seller nothing about prices', () => {
    const business = businessForm.parse({ ...registered, composition: true });
    expect(business).toMatchObject({ gstin: '29ABCDE1234F1ZW', stateCode: '29', scheme: 'composition' });
  });

  test.each([named, { ...registered, composition: true }, { ...registered, gstInclusiveDefault: true }])(
    'saves unchanged when opened again (%#)',
    (typed) => {
      const saved = businessForm.parse(typed);
      expect(businessForm.parse(businessFormOf(saved))).toEqual(saved);
    },
  );

  test('still asks about prices when a GSTIN is added later', () => {
    const reopened = {
      ...businessFormOf(businessForm.parse(named)),
      gstin: registered.gstin,
      address: 'Mysuru',
    };
    expect(fieldErrors(businessForm, reopened)).toEqual({ gstInclusiveDefault: 'gstModeRequired' });
  });

  test('counts an emoji as one character, and names the limit', () => {
    expect(fieldErrors(businessForm, { ...named, name: '🍵'.repeat(80) })).toEqual({});
    const [issue] = businessForm.safeParse({ ...named, name: 'a'.repeat(81) }).error.issues;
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
    const typed = { ...blankLineForm(''), hsn: '1', measure: '0', discountBp: '101' };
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
      discountPaise: 550,
      note: 'IMEI 356938035643809',
      hsn: '0902',
      fixedInclusive: true,
    });
    expect({
      ...lineForm({ taxed: true, gstInclusive: false }).parse(lineFormOf(line)),
      productId: null,
      isCharge: false,
    }).toMatchObject(line);
  });
});

test('every detail of a buyer is optional, and checked when given', () => {
  const blank = {
    customerName: '',
    customerPhone: '',
    customerGstin: '',
    customerAddress: '',
    placeOfSupply: null,
    sez: false,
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
