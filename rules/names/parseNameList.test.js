import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseNameList} from '../index.js';

const NAMES = ['Ana Silva', 'Ben O’Neil', 'Chloé May'];

const LISTS = {
  lines: 'Ana Silva\r\n\r\n  Ben   O’Neil \nChloé May\n',
  commas: 'Ana Silva, Ben O’Neil and Chloé May.',
  'a heading on the same line':
    'Tonight at 19:30: Ana Silva; Ben O’Neil & Chloé May',
  numbers: 'The usual lot\n1. Ana Silva\n2)Ben O’Neil\n3 - Chloé May\n4.\n5.',
  'numbers on one line': '1. Ana Silva 2. Ben O’Neil 3. Chloé May',
  bullets: '• Ana Silva\n- Ben O’Neil\n* Chloé May',
  'a group chat':
    '🏸 *Tuesday 7pm* 🏸\n\n1.\u2060 \u2060Ana Silva ✅\n2.\u2060 \u2060@~Ben O’Neil (paid, late)\n\n*Reserves:*\n1️⃣ _Chloé May_ 👩🏽‍🦰 +1',
  'copied messages':
    '[05/01, 18:02] Ana: Ana Silva\n[05/01, 18:03] Ben: Ben O’Neil\n05/01/2027, 18:04 - Chloé: Chloé May',
  'a column with a heading': 'Nome\nAna Silva\nBen O’Neil\nChloe\u0301 May',
  'spreadsheet rows':
    '1\tAna Silva\tYes\n2\tBen O’Neil\tNo\n\t\t\n3\tChloé May\tYes',
  'a spreadsheet row': 'Ana Silva\tBen O’Neil\tChloé May',
  'first names and surnames': 'Ana\tSilva\nBen\tO’Neil\nChloé\tMay',
  'a header row':
    'Paid\tSurname\tFirst name\nYes\tSilva\tAna\nNo\tO’Neil\tBen\nYes\tMay\tChloé',
  'a saved spreadsheet':
    '\ufeffClub night\nEmail;Name\na@example.com;"Ana Silva"\n;\n"b;c";Ben O’Neil\n;Chloé May\n;Total',
  'phone numbers':
    'Ana Silva 07700 900123\nBen O’Neil +44 7700 900456\nChloé May - maybe',
};

for (const [form, text] of Object.entries(LISTS)) {
  test(`reads a list written as ${form}`, () => {
    assert.deepEqual(parseNameList(text).names, NAMES);
  });
}

test('keeps initials, hyphens, other scripts and namesakes', () => {
  const names = [
    'J. Smith',
    'Sam L.',
    'Anne-Marie',
    '王伟',
    'Domingo',
    'Margaret Court',
    'Sam Lee',
    'Sam Lee',
  ];
  assert.deepEqual(parseNameList(names.join('\n')).names, names);
});

test('says what it left out and why', () => {
  const long = 'x'.repeat(61);
  assert.deepEqual(parseNameList(`Players:\nAna\n🎉🎉\n${long}`).skipped, [
    {text: 'Players:', why: 'heading'},
    {text: '🎉🎉', why: 'noName'},
    {text: long, why: 'tooLong'},
  ]);
});

test('refuses more than two hundred names', () => {
  assert.equal(parseNameList('Ana\n'.repeat(200)).names.length, 200);
  assert.throws(() => parseNameList('Ana\n'.repeat(201)), {
    code: 'too_many_names',
  });
});
