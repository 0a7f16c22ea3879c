export const FIRMS = [
  ['Harbour & Finch', '14 Quay Street, Bristol'],
  ['Alder Lane Studio', '82 Alder Lane, Leeds'],
  ['Northgate Lettings', '5 Castle Row, Norwich'],
  ['Marlow Joinery', '27 Mill Road, Exeter'],
  ['Greenfield Clinic', '9 Orchard Close, York'],
];

export const SHOPS = ['CORNER MARKET', 'THE DAILY LOAF', 'RIVERSIDE GROCER', 'OAK STREET DELI'];

export const PEOPLE = ['Amelia Hart', 'Daniel Okafor', 'Priya Nair', 'Thomas Berg', 'Sofia Marin'];

export const SUBJECTS = [
  'Renewal of your agreement',
  'Confirmation of your order',
  'Changes to the schedule',
  'Summary of our meeting',
  'Your annual statement',
];

export const SENTENCES = [
  'Thank you for taking the time to meet with us last week.',
  'We are pleased to confirm that the agreement will continue for another year.',
  'The monthly payment stays the same and is due on the first working day.',
  'Please read the enclosed terms carefully before you sign them.',
  'Either party may end the agreement by giving two months of written notice.',
  'Our engineer will visit on Tuesday morning to inspect the kitchen and the roof.',
  'The deposit is held in a protected account until the work is complete.',
  'If any of these details are wrong, let us know within fourteen days.',
  'All materials are covered by a guarantee of five years from delivery.',
  'We have reviewed the figures and found no further charges on your account.',
  'A copy of this letter has been sent to your adviser for their records.',
  'The garden and the shared entrance will be cleaned every other Friday.',
  'You can collect the keys from our office at any time after nine.',
  'Delivery usually takes ten days, though holidays may cause a short delay.',
  'The committee approved the plans with one small change to the windows.',
  'Keep this page in a safe place, because you may need it for your tax return.',
  'Insurance for the building is included, but not for your own belongings.',
  'We would be grateful if you could return the signed form by the end of March.',
  'The final report will describe what was measured and what we recommend.',
  'Should you have any questions, our team is happy to help by phone or by post.',
  'Parking is available behind the main building at no extra cost.',
  'Prices include labour, transport and the removal of any old furniture.',
];

export const SERVICES = [
  'Site survey and report',
  'Oak shelving, made to measure',
  'Painting and finishing',
  'Delivery and installation',
  'Design consultation',
  'Replacement window frames',
  'Electrical safety check',
  'Garden clearance',
  'Annual maintenance',
];

export const GROCERIES = [
  'Sourdough loaf',
  'Whole milk',
  'Free range eggs',
  'Ground coffee',
  'Green apples',
  'Olive oil',
  'Mature cheddar',
  'Cherry tomatoes',
  'Dark chocolate',
  'Orange juice',
  'Basmati rice',
  'Fresh basil',
  'Salted butter',
  'Wild honey',
];
