import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {getLocalDate} from '../../utils/dates';

function splitTime(isoTime) {
  const instant = parseISO(isoTime);
  return {date: getLocalDate(instant), time: format(instant, 'HH:mm')};
}

export function joinTime({date, time}) {
  return parseISO(`${date}T${time}`);
}

export function getFormValues({customerId, type, at, notes, nextFollowUp}) {
  return {
    customerId,
    type,
    notes,
    nextFollowUp,
    recordsLocation: true,
    ...splitTime(at),
  };
}

/** The form shows no seconds, so an unchanged time keeps `initialTime` exactly. */
export function getTouchpointFields(values, initialTime) {
  const {customerId, type, notes, nextFollowUp, date, time} = values;
  const initial = splitTime(initialTime);
  const isTimeChanged = date !== initial.date || time !== initial.time;
  return {
    customerId,
    type,
    notes,
    nextFollowUp,
    at: isTimeChanged ? joinTime(values).toISOString() : initialTime,
  };
}

export function formatPosition({lat, lng}) {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
