import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../domain/records/resolution';
import type { Templating } from '../templates/useTemplating';
import { useToast } from '../ui';
import { PointCard } from './PointCard';
import type { FormControl } from './useResolutionForm';

interface Props {
  control: FormControl;
  templating: Templating;
}

export function PointList({ control, templating }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { form, change, fault } = control;
  const { points } = form;

  // Undo comes later, and puts the point back among the points as they are by then.
  const latest = useRef(points);
  useLayoutEffect(() => {
    latest.current = points;
  });

  function remove(point: Point, index: number) {
    void change({ points: points.filter((_, nth) => nth !== index) });
    if (point.text.trim() !== '') {
      const restore = () => {
        const now = latest.current;
        return change({
          points: [...now.slice(0, index), point, ...now.slice(index)],
        });
      };
      toast({
        message: t('resolutions.editor.pointRemoved'),
        action: { label: t('common.undo'), onPress: restore },
      });
    }
  }

  return points.map((point, index) => (
    <PointCard
      key={index}
      templating={templating}
      index={index}
      point={point}
      error={
        fault?.kind === 'tooLong' && fault.index === index
          ? fault.message
          : undefined
      }
      onChange={changes =>
        change({
          points: points.map((other, nth) =>
            nth === index ? { ...other, ...changes } : other,
          ),
        })
      }
      onRemove={points.length > 1 ? () => remove(point, index) : undefined}
    />
  ));
}
