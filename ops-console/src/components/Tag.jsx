import './Tag.css';

export default function Tag({ label, tone = 'neutral' }) {
  return (
    <span className="tag" data-tone={tone}>
      {label}
    </span>
  );
}
