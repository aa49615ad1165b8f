const URL_PATTERN = /(https?:\/\/\S+)/;

export const LinkedText = ({text}) => (
  <pre>
    {text.split(URL_PATTERN).map((part, index) =>
      URL_PATTERN.test(part) ? (
        <a key={index} href={part} target="_blank" rel="noreferrer">
          {part}
        </a>
      ) : (
        part
      ),
    )}
  </pre>
);
