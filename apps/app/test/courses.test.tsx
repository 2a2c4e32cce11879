import { courses } from '@rollbook/contract/courses';
import { videoFiles } from '@rollbook/contract/video-files';
import {
  choose,
  chooseDate,
  chooseTime,
  device,
  fill,
  goTo,
  launch,
  learning,
  player,
  press,
  screen,
  see,
  server,
  waitFor,
  within,
} from './support';

test('a member enrols from the Learn tab, and a video lesson shows its captions and marks itself done', async () => {
  const guild = await server.community();
  const videoId = await learning.uploadVideo(guild.owner);
  await guild.owner.call(videoFiles.setCaptions, {
    id: videoId,
    text: '00:01.000 --> 00:09.000\nA beam sways.',
  });
  await learning.publishCourse(guild.owner, { lessons: [{ title: 'Modes', type: 'video', videoId }] });
  await launch('/', await guild.member());
  for (const name of ['Learn', 'See what is available', /Bridges/, 'Enrol']) await press(name);
  await choose('I accept these terms');
  for (const name of ['Enrol', 'Continue', 'Play']) await press(name);

  expect((await guild.visitor.download(player.source())).status).toBe(200);
  player.emit('timeUpdate', { currentTime: 2 });
  await see('A beam sways.');
  await press('Fullscreen');
  player.emit('timeUpdate', { currentTime: 3 });
  await within(screen.getByTestId('window')).findByText('A beam sways.');
  await press('Close');
  player.emit('playToEnd');
  await see('How was this course?');
});

test("faculty schedule a class with the phone's date and time pickers, and add it to its calendar", async () => {
  const guild = await server.community();
  const course = await learning.publishCourse(guild.owner);
  await launch(`/c/${guild.slug}/admin/learning/${course.id}?tab=classes`, guild.owner);
  await press('Schedule a class');
  await fill({ Title: 'Clinic', 'Join link': 'https://meet.example.org' });
  await chooseDate('Starts', '2031-03-12');
  await chooseTime(/^Starts, at/, '14:10');
  await press('Schedule');
  const hours = {
    startsAt: new Date('2031-03-12T14:10').toISOString(),
    endsAt: new Date('2031-03-12T15:10').toISOString(),
  };
  await waitFor(async () =>
    expect((await guild.owner.call(courses.classes, course)).items).toMatchObject([hours]),
  );

  const [{ id }] = (await guild.owner.call(courses.classes, course)).items;
  await goTo(`/c/${guild.slug}/courses/${course.id}/classes/${id}`);
  await press('Add to calendar');
  const handOver = process.env.EXPO_OS === 'ios' ? /^open http/ : /^view text\/calendar .*Clinic.ics$/;
  await waitFor(() => expect(device.requests).toEqual([expect.stringMatching(handOver)]));
});
