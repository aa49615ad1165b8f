export default {API_URL: 'https://books.example.test'};
