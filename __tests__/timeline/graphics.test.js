import {CAPTION_SIZE_PT, CAPTION_STYLES} from '../../constants/captionStyles';
import {composeEdit} from '../../tools/timeline/composition';
import {
  createDefaultEdit,
  setTextLayout,
  setTextSlot,
  updateCaptions,
} from '../../tools/timeline/edit';
import {buildSampleGraphics} from '../../tools/timeline/sample';
import {
  correctWord,
  setPauseDeleted,
} from '../../tools/timeline/wordOperations';
import {
  applyOperations,
  BRAND,
  createAsset,
  createInputs,
  deleteWords,
  getTextAt,
  listElementsAt,
} from '../support/timelineFixtures';

const hideCaptions = ({edit}) => updateCaptions(edit, {isOn: false});
const chooseLayout =
  layout =>
  ({edit}) =>
    setTextLayout(edit, layout);
const fillSlot =
  (slotIndex, text) =>
  ({edit}) =>
    setTextSlot(edit, slotIndex, text);

describe('captions', () => {
  test('a page ends at punctuation', () => {
    const composition = composeEdit(
      createInputs({sentences: ['We bake, you eat.']}),
    );

    expect([23, 24].map(frame => getTextAt(composition, frame))).toEqual([
      'We bake,',
      'you eat.',
    ]);
  });

  test('a linking word goes to the page of the word that it leads into', () => {
    const sentences = ['It is a great opportunity to meet people.'];

    expect(getTextAt(composeEdit(createInputs({sentences})), 60)).toBe(
      'to meet people.',
    );
  });

  test('a long phrase leaves no word alone on its last page', () => {
    const sentences = ['Fresh loaves leave every single morning'];

    expect(getTextAt(composeEdit(createInputs({sentences})), 71)).toBe(
      'every single morning',
    );
  });

  test('the spoken word pops, and settles after three frames', () => {
    const composition = composeEdit(createInputs());

    const [upcoming, popped, settling, settled] = [11, 13, 15, 16].map(
      frame =>
        listElementsAt(composition, frame).findLast(
          element => element.text === 'bake',
        ).sizePx,
    );

    expect(popped).toBeGreaterThan(settling);
    expect(settling).toBeGreaterThan(settled);
    expect(settled).toBe(upcoming);
  });

  test.each(Object.keys(CAPTION_STYLES))(
    'ten minutes of %s captions at the fastest pace fit in a request',
    style => {
      const inputs = createInputs({
        sentences: Array(220).fill(
          'Every morning we fold and chill the dough before sunrise.',
        ),
        assets: [createAsset('take', {durationMs: 900_000})],
        brand: {headingFont: 'Playfair Display'},
      });
      const edit = updateCaptions(inputs.edit, {
        style,
        sizePt: CAPTION_SIZE_PT.min,
      });

      const {timeline} = composeEdit({...inputs, edit});

      expect(JSON.stringify(timeline).length).toBeLessThan(4_500_000);
    },
  );

  test('the spoken word has a pill in the brand colour', () => {
    const elements = listElementsAt(composeEdit(createInputs()), 20);
    const {rect, color} = elements.find(element => element.type === 'box');
    const word = elements.find(element => element.text === 'bake');

    expect(color).toBe(BRAND.colors[0]);
    expect(
      Math.abs(rect.x + rect.width / 2 - word.centerX),
    ).toBeLessThanOrEqual(1);
  });

  test('deleting a word changes only its own page', () => {
    const inputs = createInputs({
      sentences: [
        'on day two we mix and fold and then chill the dough for a whole night in the cold room',
      ],
    });
    const listPages = ({timeline}) =>
      timeline.graphics.slice(0, -1).map(graphic => graphic.elements);
    const pages = listPages(composeEdit(inputs));

    const editedPages = listPages(
      applyOperations(inputs, deleteWords('take:1')),
    );

    expect(pages.length).toBeGreaterThan(2);
    expect(editedPages.slice(1)).toEqual(pages.slice(1));
  });

  test('a restored pause has no caption', () => {
    const inputs = createInputs({
      sentences: ['Hello.', {text: 'Welcome.', pauseBeforeMs: 1000}],
    });

    const composition = applyOperations(inputs, ({edit}) =>
      setPauseDeleted(edit, 'take:0', false),
    );

    expect([11, 12, 42].map(frame => getTextAt(composition, frame))).toEqual([
      'Hello.',
      '',
      'Welcome.',
    ]);
  });

  test.each(['{\\b1}', "100%:'", 'Crème', 'Acme®'])(
    '%s is drawn as typed',
    text => {
      expect(
        listElementsAt(composeEdit(createInputs({sentences: [text]})), 0),
      ).toContainEqual(expect.objectContaining({type: 'text', text}));
    },
  );

  test.each(['🍞', '👩🏽‍🍳', '🇬🇧', '❤️', '1️⃣'])(
    '%s is one emoji element',
    emoji => {
      const elements = listElementsAt(
        composeEdit(createInputs({sentences: [`Yes${emoji}`]})),
        0,
      );

      expect(elements.filter(element => element.text)).toMatchObject([
        {type: 'text', text: 'Yes'},
        {type: 'emoji', text: emoji},
      ]);
    },
  );

  test('a very long word keeps all its letters at a readable size', () => {
    const text = 'Pneumonoultramicroscopicsilicovolcanoconiosis';

    const composition = applyOperations(
      createInputs({sentences: ['Word']}),
      ({edit}) => correctWord(edit, 'take:0', text),
    );

    const pieces = listElementsAt(composition, 0).filter(
      element => element.text,
    );
    expect(pieces.map(piece => piece.text).join('')).toBe(text);
    expect(pieces[0].sizePx).toBeGreaterThan(40);
  });

  test('a sample shows the second word spoken', () => {
    const [page] = buildSampleGraphics({brand: BRAND, text: 'Fresh every day'});
    const pillIndex = page.elements.findIndex(
      element => element.type === 'box',
    );

    expect(page.elements[pillIndex + 1].text).toBe('every');
  });

  test('a new edit inherits the caption style, switched on', () => {
    const previousEdit = updateCaptions(createDefaultEdit(), {
      style: 'boxed',
      isOn: false,
    });

    expect(createDefaultEdit(previousEdit).captions).toMatchObject({
      style: 'boxed',
      isOn: true,
    });
  });
});

describe('text cards', () => {
  test('a slot keeps its words through a layout that lacks it', () => {
    const composition = applyOperations(
      createInputs(),
      hideCaptions,
      fillSlot(0, 'Ana'),
      fillSlot(1, 'Baker'),
      chooseLayout('hook'),
      chooseLayout('lowerThird'),
    );

    expect(getTextAt(composition, 0)).toBe('Ana Baker');
  });

  test('a card with only blank text is not drawn', () => {
    const composition = applyOperations(
      createInputs(),
      hideCaptions,
      chooseLayout('endCard'),
      fillSlot(0, ' \n\u200B'),
    );

    expect(listElementsAt(composition, 95)).toMatchObject([{type: 'image'}]);
  });

  test('an empty slot has no plate', () => {
    const composition = applyOperations(
      createInputs(),
      hideCaptions,
      chooseLayout('title'),
      fillSlot(1, 'Since 1990'),
    );

    expect(listElementsAt(composition, 0).map(element => element.type)).toEqual(
      ['box', 'text', 'image'],
    );
  });

  test('the end card covers the last three seconds', () => {
    const {textCard} = applyOperations(
      createInputs(),
      chooseLayout('endCard'),
      fillSlot(0, 'Visit us'),
    );

    expect(textCard).toMatchObject({startFrame: 6, frameCount: 90});
  });

  test('the end card dims the footage gradually', () => {
    const composition = applyOperations(
      createInputs(),
      hideCaptions,
      chooseLayout('endCard'),
      fillSlot(0, 'Visit us'),
    );

    const [first, middle, full] = [1, 3, 6].map(
      frame => listElementsAt(composition, frame)[0].opacity,
    );

    expect(first).toBeLessThan(middle);
    expect(middle).toBeLessThan(full);
  });

  test('an opening card is whole on the first frame, and shrinks away after its time', () => {
    const composition = applyOperations(
      createInputs(),
      hideCaptions,
      chooseLayout('hook'),
      fillSlot(0, 'Wait'),
    );

    const sizes = [0, 89, 94, 95].map(
      frame =>
        listElementsAt(composition, frame).find(element => element.text)
          ?.sizePx,
    );

    expect(sizes).toEqual([84, 84, 25, undefined]);
  });
});

test('without a logo, the name is drawn in the heading font and the first colour', () => {
  const composition = composeEdit(createInputs({brand: {logo: null}}));

  expect(listElementsAt(composition, 95).at(-1)).toMatchObject({
    text: BRAND.name,
    fontFace: 'Montserrat_800ExtraBold',
    color: BRAND.colors[0],
  });
});
