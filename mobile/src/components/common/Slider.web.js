/** The browser's own, which takes the keyboard too. */
export function Slider({ label, stops, value, valueText, onChange }) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={1}
      max={stops}
      value={value}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      className="h-11 w-full cursor-pointer accent-brand"
    />
  );
}
