import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { AttendanceReportScreen } from './AttendanceReportScreen';

const ZERO_COUNTS = {
  visitCount: 0,
  absenceCount: 0,
  latePickupCount: 0,
  unconfirmedPickupCount: 0,
};
const TOTALS = { ...ZERO_COUNTS, visitCount: 3, latePickupCount: 1 };
const REPORT = {
  totals: TOTALS,
  days: [{ ...TOTALS, date: '2027-01-13' }],
  students: [
    {
      ...ZERO_COUNTS,
      studentId: 'student-1',
      name: 'Leo Okafor',
      visitCount: 1,
      latePickupCount: 1,
    },
    {
      ...ZERO_COUNTS,
      studentId: 'student-2',
      name: 'Maya Okafor',
      visitCount: 2,
    },
  ],
};

function renderReport(report = REPORT) {
  mockApi({
    'GET /reports/attendance': report,
    'GET /reports/attendance/export': {
      fileName: 'attendance.csv',
      contentBase64: 'RGF0ZQ==',
    },
  });
  return renderScreen(AttendanceReportScreen, {
    profile: createProfile('admin'),
  });
}

async function listStudentNames() {
  const names = await screen.findAllByText(/Okafor/);
  return names.map(name => name.props.children);
}

it('lists the student with the most visits first', async () => {
  await renderReport();

  expect(await listStudentNames()).toEqual(['Maya Okafor', 'Leo Okafor']);
});

it('lists only the students who count toward the selected total', async () => {
  await renderReport();

  fireEvent.press(await screen.findByText('Late pickups'));

  expect(await listStudentNames()).toEqual(['Leo Okafor']);
});

it('requests a preset range that ends today', async () => {
  await renderReport();

  fireEvent.press(screen.getByText('7 days'));

  await screen.findByText('By day');
  expect(fetch.mock.lastCall[0].url).toContain(
    'fromDate=2027-01-07&toDate=2027-01-13',
  );
});

it('passes the exported file to the share sheet', async () => {
  const { services } = await renderReport();

  fireEvent.press(await screen.findByLabelText('Share as spreadsheet'));

  await waitFor(() =>
    expect(services.share.shareFile).toHaveBeenCalledWith({
      fileName: 'attendance.csv',
      dataUrl: 'data:text/csv;base64,RGF0ZQ==',
    }),
  );
});

it('offers no export for a range without records', async () => {
  await renderReport({ totals: ZERO_COUNTS, days: [], students: [] });

  await screen.findByText('No visits on these dates');

  expect(screen.queryByLabelText('Share as spreadsheet')).toBeNull();
});
