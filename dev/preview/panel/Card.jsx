export default function Card({ title, note, children }) {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {note && <span className="chip">{note}</span>}
      </header>
      {children}
    </section>
  );
}
