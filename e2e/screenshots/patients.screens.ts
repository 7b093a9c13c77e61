import { formatTimeFromNow } from '../../dev/testing/TestAgency';
import {
  captureLoadFailures,
  captureScreen,
  captureSection,
  captureWithText,
  LONG_PATIENT_NAME,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  createReferral,
  fillDemographics,
  saveMedication,
} from '../support/patientSteps';

test('patient list states and form', async ({ phone, agency }) => {
  const { t } = phone;
  await phone.signIn(agency.manager, agency);
  await captureLoadFailures(phone, 'patients-list', () =>
    phone.openTab('Patients'),
  );
  await captureSection(
    phone,
    'patients:list.empty.active.title',
    'patients-list-empty',
  );

  await phone.tapButton(t('patients:list.add'));
  await captureScreen(phone, 'patients-form');
  await fillDemographics(phone, {
    ...LONG_PATIENT_NAME,
    state: 'Conneticut',
    postalCode: '6106',
  });
  await phone.tapButton(t('patients:form.submit'));
  await expect(phone.getText(t('patients:errors.state_invalid'))).toBeVisible();
  await captureScreen(phone, 'patients-form-errors');
  await captureSection(
    phone,
    'patients:form.billingSection',
    'patients-form-tasks',
  );
  await fillDemographics(phone, LONG_PATIENT_NAME);
  await phone.tapButton(t('patients:form.submit'));
  await expect(phone.getButton(t('patients:homeLocation.set'))).toBeVisible();
  await captureScreen(phone, 'patients-profile-new');
  await phone.goBack();
  await captureScreen(phone, 'patients-list');

  await phone.getField(t('patients:list.search')).fill('Zebulon');
  await captureWithText(
    phone,
    'patients:list.empty.search.title',
    'patients-list-no-match',
  );
});

test('patient profile', async ({ phone, agency }) => {
  const { t } = phone;
  const patient = await agency.createPatient({
    ...LONG_PATIENT_NAME,
    phone: '8605550142',
    emergencyContact: 'Ruth Villaseñor (daughter)',
    emergencyContactPhone: '8605550199',
    allergies: 'Penicillin, latex',
    careSummary:
      'Uses a walker. Hard of hearing on the left. Prefers a shower before breakfast.',
    defaultTaskCodes: ['bathing', 'dressing', 'meal_preparation'],
  });
  const { medications } = await saveMedication(agency, patient.id);
  await saveMedication(agency, patient.id, {
    name: 'Lisinopril',
    dose: '10 mg',
    status: 'discontinued',
  });
  await saveMedication(agency, patient.id, {
    name: 'Metoprolol',
    dose: '25 mg',
    isEnteredInError: true,
  });
  await saveMedication(
    agency,
    patient.id,
    { dose: '850 mg' },
    medications[0]!.id,
  );
  for (const dayCount of [1, 2, 3, 4]) {
    const scheduledStart = formatTimeFromNow(-dayCount * 1440);
    const scheduledEnd = formatTimeFromNow(-dayCount * 1440 + 60);
    const visit = await agency.createVisit({
      patientId: patient.id,
      scheduledStart,
      scheduledEnd,
    });
    await agency.sendClockEvent(visit, 'clock_in', {
      deviceTime: scheduledStart,
    });
    await agency.submitVisit(visit, scheduledEnd);
  }
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Patients');
  await captureLoadFailures(phone, 'patients-profile', () =>
    phone.getText(patient.name).click(),
  );
  await captureScreen(phone, 'patients-profile');
  await phone.tapButton(t('patients:form.editTitle'));
  await phone.getField(t('patients:fields.city')).fill('West Hartford');
  await captureSection(phone, 'patients:fields.city', 'patients-edit-address');
  phone.acceptNextDialog();
  await phone.goBack();
  await captureSection(
    phone,
    'patients:form.careSection',
    'patients-profile-care',
  );
  await captureSection(
    phone,
    'clinical:medication.sectionTitle',
    'patients-profile-medications',
  );
  await captureSection(
    phone,
    'patients:homeLocation.title',
    'patients-profile-home',
  );
  await captureSection(
    phone,
    'patients:profile.manage',
    'patients-profile-manage',
  );

  await phone.tapButton(
    `${t('actions.add')}: ${t('clinical:diagnosis.sectionTitle')}`,
  );
  await captureScreen(phone, 'patients-diagnosis-sheet');
  await phone.getField(t('clinical:diagnosis.search')).fill('diabetes');
  await captureScreen(phone, 'patients-diagnosis-search');
  await phone.tapButton(t('actions.close'));
  await phone.tapButton(t('clinical:editRecord', { name: 'Metformin' }));
  await captureScreen(phone, 'patients-medication-sheet');
  await phone.tapButton(t('actions.close'));

  await phone.tapCard(t('clinical:history.title'));
  await captureScreen(phone, 'patients-clinical-history');
  await phone.goBack();
  await phone.tapButton(
    `${t('actions.seeAll')}: ${t('patients:visits.title')}`,
  );
  await captureScreen(phone, 'patients-past-visits');
  await phone.goBack();
  await phone.tapButton(
    `${t('actions.edit')}: ${t('patients:homeLocation.title')}`,
  );
  await captureScreen(phone, 'patients-home-location');
  await captureSection(
    phone,
    'patients:homeLocation.clockIns',
    'patients-home-location-clock-ins',
  );
  await phone.goBack();

  phone.acceptNextDialog();
  await phone.tapButton(t('patients:discharge.action'));
  await captureWithText(
    phone,
    'patients:readmit.action',
    'patients-profile-discharged',
  );
});

test('referrals', async ({ phone, agency }) => {
  const { t } = phone;
  await agency.createPatient();
  await createReferral(agency);
  await createReferral(agency, LONG_PATIENT_NAME);
  await phone.signIn(agency.manager, agency);
  await captureLoadFailures(phone, 'referrals-list', () =>
    phone.openMenuEntry('ReferralList'),
  );
  await captureScreen(phone, 'referrals-list');

  await captureLoadFailures(phone, 'referrals-detail', () =>
    phone.tapCard('Eleanor Whitfield'),
  );
  await captureScreen(phone, 'referrals-duplicate');
  await phone.tapButton(t('referrals:decline.action'));
  await captureScreen(phone, 'referrals-decline');
  await phone.getText(t('referrals:decline.reasons.area')).click();
  await phone.tapButton(t('referrals:decline.title'));
  await captureWithText(
    phone,
    'referrals:detail.declinedTitle',
    'referrals-declined',
  );
  await phone.goBack();
  await phone.tapButton(t('referrals:list.add'));
  await captureSection(phone, 'referrals:form.section', 'referrals-form');
  await phone.goBack();

  await phone.tapCard(LONG_PATIENT_NAME.lastName);
  await captureScreen(phone, 'referrals-detail');
  await phone.tapButton(t('referrals:accept.action'));
  await expect(
    phone.getButton(t('referrals:detail.scheduleVisit')),
  ).toBeVisible();
  await captureScreen(phone, 'referrals-accepted');
  await phone.goBack();
  await captureWithText(
    phone,
    'referrals:list.empty.new.title',
    'referrals-list-empty',
  );
});
