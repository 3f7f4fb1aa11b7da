import {layOutBrandMark} from './brandMark';
import {buildCaptions} from './captions';
import {layOutTextCard} from './textCard';

/** Lays out the brand mark, then the text card, then captions, so that none covers another. */
export const buildGraphics = ({spans, frameCount, edit, kit, memoize}) => {
  const {elements: markElements, freeArea} = layOutBrandMark(kit, edit.logo);
  const card = layOutTextCard({
    edit,
    kit,
    freeArea,
    videoFrameCount: frameCount,
  });
  const {captions} = edit;
  return {
    textCard: card && {...card.range, position: card.position},
    graphics: [
      ...(card?.graphics ?? []),
      ...(captions.isOn
        ? buildCaptions({
            spans,
            captions,
            kit,
            freeArea,
            textCard: card && card.reserved,
            memoize,
          })
        : []),
      {startFrame: 0, frameCount, elements: markElements},
    ],
  };
};
