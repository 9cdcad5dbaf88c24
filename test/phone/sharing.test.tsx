import { screen, waitFor } from '@testing-library/react-native';
import { buildPickedFile } from '../support/importFile';
import { buildChange } from '../support/records';
import { expectText, openTab, pressButton, renderApp } from '../support/renderApp';
import { readLiveRecords } from '../support/testStore';

const pastTours = ['09:00', '15:00'].map((meetingTime) =>
  buildChange('tours', { id: `at-${meetingTime.slice(0, 2)}`, date: '2027-07-01', meetingTime }),
);
const buildImage = (name, takenAt = null) => ({ uri: `file:///${name}`, name, takenAt });

let app;
beforeEach(async () => {
  app = await renderApp([
    buildChange('operators'),
    buildChange('reviews', { rating: 4, tourId: 'at-09' }),
    ...pastTours,
  ]);
});

async function addPhotosFrom(source) {
  await openTab('Reviews and photos');
  await openTab('Photos');
  await pressButton('Add');
  await pressButton(source);
}

test('a refused camera offers the system’s settings', async () => {
  app.ports.camera.takePhoto.mockResolvedValue('denied');
  await addPhotosFrom('Camera');
  await expectText('Camera access is off – enable it in settings or pick from the gallery.');
  await pressButton('Open settings');
  expect(app.ports.openSystemSettings).toHaveBeenCalled();
});

test('a photo gets its own date and the tour that was under way', async () => {
  app.ports.camera.pickFromGallery.mockResolvedValue([
    buildImage('dated.jpg', '2027-07-01T16:10'),
    buildImage('undated.jpg'),
  ]);
  await addPhotosFrom('Gallery');
  await expectText('2 photos added');
  expect(await readLiveRecords(app.account, 'photos')).toMatchObject([
    { takenOn: '2027-07-01', tourId: 'at-15' },
    { takenOn: '2027-07-14', tourId: null },
  ]);
});

test('a photo is shared from full screen', async () => {
  app.ports.camera.takePhoto.mockResolvedValue([buildImage('new.jpg')]);
  await addPhotosFrom('Camera');
  await pressButton(/^Photo · /);
  await pressButton('Share');
  await waitFor(() =>
    expect(app.ports.photoFiles.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^photos-.*\/full-/),
      'photo-2027-07-14.jpg',
    ),
  );
});

test('a review is shared as text', async () => {
  await openTab('Reviews and photos');
  await pressButton('Share review');
  await waitFor(() =>
    expect(app.ports.documents.shareText).toHaveBeenCalledWith(
      '★★★★☆\n“Wonderful”\nA visitor · E-mail · Old Town · 14 Jul 2027',
    ),
  );
});

test('a statement is shared as a PDF', async () => {
  await openTab('Earnings');
  await pressButton(/Lantern Walks/);
  await pressButton('Statement');
  await pressButton('Share PDF');
  await waitFor(() =>
    expect(app.ports.documents.sharePage).toHaveBeenCalledWith(
      expect.stringContaining('<p class="due">€360.00'),
      'statement-2027-07-01-to-2027-07-14.pdf',
    ),
  );
});

test('a repeating calendar event is imported', async () => {
  const calendar =
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:Łódź\nDTSTART;VALUE=DATE:20270801\nRRULE:FREQ=WEEKLY;COUNT=3\nEND:VEVENT\nEND:VCALENDAR';
  app.ports.documents.pickFile.mockResolvedValue(buildPickedFile(`\uFEFF${calendar}`));
  await openTab('Settings');
  await pressButton('Import');
  await pressButton('Choose file');
  expect(await screen.findAllByText('Łódź')).toHaveLength(3);
  await pressButton('Add to agenda');
  await expectText('3 entries added');
});
